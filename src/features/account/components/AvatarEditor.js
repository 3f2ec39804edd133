import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showErrorToast } from '../../../components/show-error-toast';
import { ActionSheet, Avatar, IconCircle, Spinner, Touchable } from '../../../components/ui';
import { usePickImage } from '../../../contexts/usePickImage';
import { useSession } from '../../../contexts/session';
import { usePaywall } from '../../premium/usePaywall';
import { removeAvatar, uploadAvatar } from '../api';

const AVATAR_SIZE_PX = 512;

export function AvatarEditor() {
  const { t } = useTranslation('account');
  const { user, setUser } = useSession();
  const { requirePremium } = usePaywall();
  const [isMenuVisible, setMenuVisible] = useState(false);
  const mutationOptions = { onSuccess: (nextUser) => setUser(nextUser), onError: showErrorToast };
  const upload = useMutation({ mutationFn: uploadAvatar, ...mutationOptions });
  const removal = useMutation({ mutationFn: removeAvatar, ...mutationOptions });
  const pickImage = usePickImage({
    path: '/settings',
    onPicked: (image) => upload.mutate(image.file),
  });
  const isSaving = upload.isPending || removal.isPending;
  const hasAvatar = user.avatarUrl !== null;

  const openMenu = () => setMenuVisible(true);
  const pickAvatar = (source) => pickImage({ source, squareSize: AVATAR_SIZE_PX });

  return (
    <>
      <Touchable
        aria-label={t(hasAvatar ? 'avatar.change' : 'avatar.add')}
        loading={isSaving}
        // A lapsed user needs the menu to remove their photo.
        onPress={() => (hasAvatar ? openMenu() : requirePremium(openMenu))}
      >
        <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={64} tone="inverse" />
        {isSaving && (
          <View className="absolute inset-0 items-center justify-center rounded-full bg-surfaceInverse/70">
            <Spinner tone="onInverse" />
          </View>
        )}
        <View className="absolute -bottom-1 -right-1 rounded-full bg-background p-0.5">
          <IconCircle name="camera" tone="accent" size={24} />
        </View>
      </Touchable>
      <ActionSheet
        visible={isMenuVisible}
        title={t('avatar.title')}
        onClose={() => setMenuVisible(false)}
        actions={[
          {
            icon: 'image',
            label: t('avatar.library'),
            onPress: () => requirePremium(() => pickAvatar('library')),
          },
          {
            icon: 'camera',
            label: t('avatar.camera'),
            onPress: () => requirePremium(() => pickAvatar('camera')),
          },
          hasAvatar && {
            icon: 'trash-2',
            label: t('avatar.remove'),
            destructive: true,
            onPress: () => removal.mutate(),
          },
        ]}
      />
    </>
  );
}
