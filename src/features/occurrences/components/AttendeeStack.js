import { AvatarStack } from '../../../components/ui';

/** `attendees` are roster entries. */
export function AttendeeStack({ attendees }) {
  if (attendees.length === 0) return null;
  return <AvatarStack users={attendees.map((entry) => ({ ...entry, id: entry.userId }))} />;
}
