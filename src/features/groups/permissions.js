// Each function takes a group, or an occurrence's detail, which repeats these fields of its group.

export const isAdmin = ({ role }) => role === 'admin';

/** An admin whose Premium has lapsed can read the group, but not change it. */
export const canManageGroup = (group) => isAdmin(group) && !group.isReadOnly;
