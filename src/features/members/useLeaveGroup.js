import { leaveGroup } from './api';
import { useGroupExit } from './useGroupExit';

export const useLeaveGroup = (group) => useGroupExit(group, 'leave', leaveGroup);
