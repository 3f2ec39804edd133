import { router } from 'expo-router';

export const openOwnBalance = (groupId) => router.navigate(`/groups/${groupId}/balance`);

export const openBalances = (groupId) => router.navigate(`/groups/${groupId}/balances`);

export const openBalance = (groupId, userId) =>
  router.navigate(`/groups/${groupId}/balances/${userId}`);

export const openCostSettings = (groupId) => router.navigate(`/groups/${groupId}/cost-settings`);
