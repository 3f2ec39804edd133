import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { apiClient } from '../../api/client';
import { createUnreachableError } from '../../api/errors';
import { showErrorToast } from '../../components/show-error-toast';
import { useAdapters } from '../../contexts/adapters';

const EXPORT_TIMEOUT_MS = 60_000;

/** Excel splits columns at semicolons in regions that write decimals with a comma. */
const getCsvDelimiter = () => (getLocales()[0].decimalSeparator === ',' ? ';' : ',');

/** A mutation that downloads the `CsvExportView` at `path`, and opens the share sheet. */
export function useCsvExport(path) {
  const { sharing } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const file = await apiClient.get(path, {
        params: { delimiter: getCsvDelimiter() },
        timeout: EXPORT_TIMEOUT_MS,
      });
      // The server streams the JSON, and axios returns a truncated body as a string.
      if (typeof file === 'string') throw createUnreachableError();
      await sharing.shareFile({ ...file, mimeType: 'text/csv' });
    },
    onError: showErrorToast,
  });
}
