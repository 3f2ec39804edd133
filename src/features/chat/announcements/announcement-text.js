import { i18n } from '../../../i18n';

/** Joins `parts` and, for an admin, the seen count of the group's pinned announcement. */
export function describePinnedAnnouncement({ announcement: { seenCount }, memberCount }, ...parts) {
  const seenText = seenCount !== null && i18n.t('announcements:seenBy', { seenCount, memberCount });
  return [...parts, seenText].filter(Boolean).join(' · ');
}
