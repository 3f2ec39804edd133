const PLAYER_NAMES = [
  ...['Ben Shaw', 'Kit Moss', 'Noor Haddad', 'Fay Gill', 'Mia Lund', 'Omar Said', 'Priya Nair'],
  'Leo Kim',
];

/** Creates an occurrence with 12 players: an admin, two members, a guest and `placeholderNames`. */
export async function createFullRoster(api, { placeholderNames = PLAYER_NAMES, ...fields } = {}) {
  const content = await api.createOpenOccurrence({ isVerified: true, ...fields });
  const { admin, group, occurrence } = content;
  const members = [];
  for (const displayName of ['Ana Ruiz', 'Tom Berger']) {
    members.push(await api.createUser({ displayName, isVerified: true }));
    await api.joinGroup(members.at(-1), group);
  }
  const items = placeholderNames.map((displayName) => ({ displayName }));
  await api.post(admin, `/groups/${group.id}/member-imports`, { items });
  const { roster } = await api.get(admin, `/occurrences/${occurrence.id}`);
  await api.putRsvp(admin, occurrence);
  await api.putRsvp(members[0], occurrence);
  await api.putRsvp(members[1], occurrence, { guests: 1 });
  for (const { userId } of roster.filter(({ isPlaceholder }) => isPlaceholder)) {
    await api.put(admin, `/occurrences/${occurrence.id}/rsvps/${userId}`, { answer: 'in' });
  }
  return { ...content, members };
}

/** Splits the roster into teams with `names`, and returns the `LineupView`. */
export async function createLineup(api, { admin, occurrence }, options = {}) {
  const { names = ['Bibs', 'Darks'], isPublished = true } = options;
  const path = `/occurrences/${occurrence.id}/lineup`;
  await api.post(admin, `${path}/split`, { teamCount: names.length });
  for (const [teamIndex, name] of names.entries()) {
    await api.post(admin, `${path}/rename`, { teamIndex, name });
  }
  return isPublished ? api.post(admin, `${path}/publish`, {}) : api.get(admin, path);
}

export const findTeam = ({ teams }, user) =>
  teams.find(({ positions }) =>
    positions.some(({ userId, guestNumber }) => userId === user.id && guestNumber === 0),
  );
