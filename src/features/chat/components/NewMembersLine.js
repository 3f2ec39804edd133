import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/ui';

const NAME_LIST_KEYS = { 1: 'oneName', 2: 'twoNames', 3: 'threeNames' };

/** `displayNames` are those of the last three of the `count` members who joined. */
export function NewMembersLine({ count, displayNames: [first, second, third] }) {
  const { t } = useTranslation('chat', { keyPrefix: 'newMembers' });
  return (
    <Text variant="caption" tone="secondary" className="px-6 pb-1 pt-3 text-center">
      {t(NAME_LIST_KEYS[count] ?? 'truncated', { first, second, third, otherCount: count - 2 })}
    </Text>
  );
}
