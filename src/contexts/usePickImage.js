import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { userStorage } from '../api/user-storage';
import { showToast, useConfirm } from '../components/ui';
import { useAdapters } from './adapters';
import { i18n } from '../i18n';

// Holds `{ path, options }` while the picker is open, because Android may end the app meanwhile.
const PICK_REQUEST_KEY = 'pickRequest';

const getRecoveredImageKey = (path) => ['recoveredImage', path];

const showUnreadableToast = () => showToast(i18n.t('account:picker.unreadable'), { tone: 'error' });

async function recoverInterruptedPick(imagePicker, queryClient) {
  const json = await userStorage.getItem(PICK_REQUEST_KEY);
  if (!json) return;
  await userStorage.removeItem(PICK_REQUEST_KEY);
  const { path, options } = JSON.parse(json);
  const image = await imagePicker.recoverImage(options).catch(showUnreadableToast);
  if (!image) return;
  queryClient.setQueryData(getRecoveredImageKey(path), image);
  router.navigate(path);
}

/** At start-up, opens the screen of an interrupted pick, whose `usePickImage` gets the image. */
export function useImageRecovery() {
  const { imagePicker } = useAdapters();
  const queryClient = useQueryClient();
  useEffect(() => {
    recoverInterruptedPick(imagePicker, queryClient);
  }, [imagePicker, queryClient]);
}

function useRecoveredImage(path, onRecovered) {
  const queryClient = useQueryClient();
  const { data: image } = useQuery({
    queryKey: getRecoveredImageKey(path),
    queryFn: skipToken,
    meta: { persist: false },
  });
  const handleImage = useEffectEvent(onRecovered);
  useEffect(() => {
    if (!image) return;
    queryClient.setQueryData(getRecoveredImageKey(path), null);
    handleImage(image);
  }, [image, path, queryClient]);
}

/**
 * Returns a function that takes the options of `imagePicker.pickImage`, and passes the image to
 * `onPicked`. It shows a denied camera or an unreadable file to the user. `path` is the route of
 * the calling screen.
 */
export function usePickImage({ path, onPicked }) {
  const { t } = useTranslation('account');
  const { imagePicker } = useAdapters();
  const confirm = useConfirm();
  useRecoveredImage(path, onPicked);

  async function offerSystemSettings() {
    const isConfirmed = await confirm({
      title: t('picker.deniedTitle'),
      message: t('picker.deniedMessage'),
      confirmLabel: t('picker.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  return async function pickImage(options) {
    await userStorage.setItem(PICK_REQUEST_KEY, JSON.stringify({ path, options }));
    const result = await imagePicker.pickImage(options).catch(showUnreadableToast);
    await userStorage.removeItem(PICK_REQUEST_KEY);
    if (result?.status === 'picked') onPicked(result.image);
    if (result?.status === 'denied') await offerSystemSettings();
  };
}
