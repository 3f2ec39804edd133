/** Creates a group with an open occurrence, whose only other member is a second admin. */
export async function createGroupWithTwoAdmins(api) {
  const { members, ...fixture } = await api.createOpenOccurrence({ memberCount: 1 });
  const [otherAdmin] = members;
  const path = `/groups/${fixture.group.id}/members/${otherAdmin.id}`;
  await api.patch(fixture.admin, path, { role: 'admin' });
  return { ...fixture, otherAdmin };
}
