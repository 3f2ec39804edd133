export const isAdmin = (group) => group.role === 'admin';

/** An admin whose Premium has lapsed can read the group, but not change it. */
export const canManageGroup = (group) => isAdmin(group) && !group.isReadOnly;
