import { deleteGroup } from './api';
import { useGroupExit } from './useGroupExit';

export const useDeleteGroup = (group) => useGroupExit(group, 'delete', deleteGroup);
