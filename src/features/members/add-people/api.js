import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../../api/client';
import { invalidateGroup } from '../../../api/group-cache';
import { useIdempotentCreate } from '../../../api/idempotency';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const PREVIEW_DELAY_MS = 400;
const REQUEST_TIMEOUT_MS = 60_000;

function buildPreviewBody(text, pickedFile) {
  if (!pickedFile) return { text };
  const formData = new FormData();
  formData.append('file', pickedFile.file);
  return formData;
}

/**
 * Previews `pickedFile`, or else `text`. `isOutdated` is true while `preview` is of an earlier list.
 * @returns {{ preview?: Schemas['ImportPreviewView'], isOutdated: boolean, error: Error | null, refetch: Function }}
 */
export function useImportPreview(groupId, text, pickedFile) {
  const debouncedText = useDebouncedValue(text, PREVIEW_DELAY_MS);
  const hasList = pickedFile !== null || text.trim() !== '';
  const isTyping = pickedFile === null && text !== debouncedText;
  const query = useQuery({
    queryKey: ['importPreview', groupId, pickedFile?.uri ?? debouncedText],
    queryFn: ({ signal }) =>
      apiClient.post(
        `/groups/${groupId}/member-imports/preview`,
        buildPreviewBody(debouncedText, pickedFile),
        { signal, timeout: REQUEST_TIMEOUT_MS },
      ),
    enabled: hasList && !isTyping,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
  return {
    preview: hasList ? query.data : undefined,
    isOutdated: hasList && (isTyping || query.isPending || query.isPlaceholderData),
    error: hasList && !isTyping ? query.error : null,
    refetch: query.refetch,
  };
}

/** The mutation's variables are preview items, and its result is a `MemberImportView`. */
export function useMemberImport(groupId) {
  const queryClient = useQueryClient();
  const postImport = (body, options) =>
    apiClient.post(`/groups/${groupId}/member-imports`, body, {
      ...options,
      timeout: REQUEST_TIMEOUT_MS,
    });
  // After a lost response, an edited list is a new import, which skips whoever the first one added.
  const importOnce = useIdempotentCreate(postImport, (_, body) => postImport(body));
  return useMutation({
    mutationFn: (items) =>
      importOnce({ items: items.map(({ displayName, email }) => ({ displayName, email })) }),
    onSettled: () => {
      invalidateGroup(queryClient, groupId);
    },
  });
}
