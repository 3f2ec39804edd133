import { useQuery } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { userStorage } from '../../../api/user-storage';
import { useIsModalOpen } from '../../../components/ui';
import { useGroups } from '../../groups/api';
import { preferencesQueryOptions } from '../api';
import { useNotificationPermission, useRequestPermission } from '../permission';
import { PermissionSheet } from './PermissionSheet';

const STORAGE_KEY = 'wasNotificationPromptShown';
/** The routes shown after joining or creating a group. Neither contains a form. */
const PROMPT_ROUTES = ['(app)/(tabs)', '(app)/groups/[groupId]'];
/** Longer than a screen transition or the interval between two consecutive sheets. */
const PROMPT_DELAY_MS = 1_000;

/** True if the permission is undetermined, the user has a group and `isPushAvailable` is set. */
function useIsPermissionNeeded(isEnabled) {
  const permission = useNotificationPermission();
  const canRequestPermission = isEnabled && permission === 'undetermined';
  const groupsQuery = useGroups({ enabled: canRequestPermission });
  const isPromptEligible = canRequestPermission && groupsQuery.data?.items.length > 0;
  const preferencesQuery = useQuery({ ...preferencesQueryOptions, enabled: isPromptEligible });
  return isPromptEligible && preferencesQuery.data?.isPushAvailable === true;
}

/** Shows `PermissionSheet` once, when the user first has a group. */
export function PermissionPrompt() {
  const requestPermission = useRequestPermission();
  const route = useSegments().join('/');
  const isModalOpen = useIsModalOpen();
  // Null until the storage has been read.
  const [wasShown, setWasShown] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const isNeeded = useIsPermissionNeeded(wasShown === false);
  const shouldShow = isNeeded && PROMPT_ROUTES.includes(route) && !isModalOpen;

  useEffect(() => {
    userStorage.getItem(STORAGE_KEY).then((value) => setWasShown(value !== null));
  }, []);

  useEffect(() => {
    if (!shouldShow) return undefined;
    const timer = setTimeout(() => {
      setIsVisible(true);
      setWasShown(true);
      userStorage.setItem(STORAGE_KEY, 'true');
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldShow]);

  function acceptPrompt() {
    setIsVisible(false);
    requestPermission();
  }

  return (
    <PermissionSheet
      visible={isVisible}
      onAccept={acceptPrompt}
      onClose={() => setIsVisible(false)}
    />
  );
}
