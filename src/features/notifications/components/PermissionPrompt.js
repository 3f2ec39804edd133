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
/** Groups and the Group screen, where joining and creating a group end. Neither is a form. */
const PROMPT_ROUTES = ['(app)/(tabs)', '(app)/groups/[groupId]'];
/** Lets a screen transition, or one sheet that follows another, finish first. */
const PROMPT_DELAY_MS = 1_000;

/** True when the user could be asked, and has something to be notified of. */
function useIsPermissionNeeded(isEnabled) {
  const permission = useNotificationPermission();
  const canAsk = isEnabled && permission === 'undetermined';
  const groupsQuery = useGroups({ enabled: canAsk });
  const canAskMember = canAsk && groupsQuery.data?.items.length > 0;
  const preferencesQuery = useQuery({ ...preferencesQueryOptions, enabled: canAskMember });
  return canAskMember && preferencesQuery.data?.isPushAvailable === true;
}

/** Explains notifications and asks for the permission, once, when the user first has a group. */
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
