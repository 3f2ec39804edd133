import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel } from '../../../components/ui';
import { formatShortDate, preventWrapping } from '../../../lib/dates';
import { openBalances } from '../../costs/routes';
import { openGroupChat } from '../../groups/routes';
import { joinParts } from '../../occurrences/occurrence-text';
import { openAttendance, openOccurrence } from '../../occurrences/routes';

/** The title of each kind is the text `todo.KIND`, with the item's `count`. */
const ROW_BY_KIND = {
  shortfall: { icon: 'user-plus', openItem: ({ occurrence }) => openOccurrence(occurrence.id) },
  reported_messages: { icon: 'flag', openItem: ({ groupId }) => openGroupChat(groupId) },
  payment_claims: { icon: 'credit-card', openItem: ({ groupId }) => openBalances(groupId) },
  unmarked_attendance: {
    icon: 'check-square',
    openItem: ({ occurrence }) => openAttendance(occurrence.id),
  },
};

function TodoRow({ item, showGroupName }) {
  const { t } = useTranslation('groups', { keyPrefix: 'todo' });
  const { kind, count, group, occurrence } = item;
  const { icon, openItem } = ROW_BY_KIND[kind];
  const subtitle = joinParts([
    (showGroupName || !occurrence) && group.name,
    occurrence?.title,
    occurrence && preventWrapping(formatShortDate(occurrence.localStartsAt)),
  ]);

  return (
    <ListRow
      icon={icon}
      title={t(kind, { count })}
      subtitle={subtitle}
      onPress={() => openItem(item)}
    />
  );
}

/** An admin's unfinished work. A kind that only a later app knows is left out. */
export function TodoSection({ items, showGroupName }) {
  const { t } = useTranslation('groups', { keyPrefix: 'todo' });
  const knownItems = items.filter(({ kind }) => kind in ROW_BY_KIND);
  if (knownItems.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <ListCard>
        {knownItems.map((item) => (
          <TodoRow
            key={`${item.kind}:${item.occurrence?.id ?? item.groupId}`}
            item={item}
            showGroupName={showGroupName}
          />
        ))}
      </ListCard>
    </>
  );
}
