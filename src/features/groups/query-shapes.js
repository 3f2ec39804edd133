import { mapOccurrencePages } from '../occurrences/api';
import { isAttending } from '../occurrences/roster';

export const groupListShape = {
  matchesKey: (queryKey) => queryKey[0] === 'groups',
  mapOccurrences: (list, transform) => ({
    ...list,
    items: list.items.map((group) => ({
      ...group,
      nextOccurrence: group.nextOccurrence && transform(group.nextOccurrence),
    })),
    openOccurrences: list.openOccurrences.map(transform),
  }),
};

export const groupShape = {
  matchesKey: (queryKey) => queryKey[0] === 'group' && queryKey.length === 2,
  mapOccurrences: (group, transform) => ({
    ...group,
    occurrences: group.occurrences.map(transform),
  }),
  mapRosterRows(group, transform) {
    const nextOccurrence = group.occurrences.find(({ status }) => status !== 'cancelled');
    if (!nextOccurrence) return group;
    const rows = transform(nextOccurrence, group.nextOccurrenceAttendees);
    return { ...group, nextOccurrenceAttendees: rows.filter(isAttending) };
  },
};

export const groupOccurrencesShape = {
  matchesKey: (queryKey) => queryKey[0] === 'group' && queryKey[2] === 'occurrences',
  mapOccurrences: mapOccurrencePages,
};
