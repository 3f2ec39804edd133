import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAdapters } from '../../contexts/adapters';
import { showToast, useConfirm } from '../../components/ui';

/**
 * Returns a function that takes the options of `imagePicker.pickImage`, and resolves with the
 * image or null. It explains a denied camera or an unreadable file to the user.
 */
export function usePickImage() {
  const { t } = useTranslation('account');
  const { imagePicker } = useAdapters();
  const confirm = useConfirm();

  async function offerSystemSettings() {
    const isConfirmed = await confirm({
      title: t('picker.deniedTitle'),
      message: t('picker.deniedMessage'),
      confirmLabel: t('picker.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  return async function pickImage(options) {
    let result;
    try {
      result = await imagePicker.pickImage(options);
    } catch {
      showToast(t('picker.unreadable'), { tone: 'error' });
      return null;
    }
    if (result.status === 'denied') await offerSystemSettings();
    return result.image ?? null;
  };
}
