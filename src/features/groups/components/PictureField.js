import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showErrorToast } from '../../../components/show-error-toast';
import { FieldError, ListRow, Spinner } from '../../../components/ui';
import { usePickImage } from '../../../contexts/usePickImage';
import { useDefaultEmoji } from '../api';
import { GroupPicture } from './GroupPicture';
import { PictureSheet } from './PictureSheet';

const PHOTO_SIZE_PX = 512;

/** Edits the fields `emoji` and `photoId`. `upload` is a mutation of `uploadGroupPhoto`. */
export function PictureField({ control, savedPhoto, upload }) {
  const { t } = useTranslation('groups', { keyPrefix: 'picture' });
  const emoji = useController({ control, name: 'emoji' });
  const photoId = useController({ control, name: 'photoId' });
  const name = useWatch({ control, name: 'name' });
  const defaultEmoji = useDefaultEmoji(emoji.field.value ? '' : name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [uploadedPhoto, setUploadedPhoto] = useState(null);
  const pickImage = usePickImage({
    path: usePathname(),
    onPicked: ({ file }) =>
      upload.mutate(file, { onSuccess: selectPhoto, onError: showErrorToast }),
  });
  const photo = [uploadedPhoto, savedPhoto].find((item) => item?.id === photoId.field.value);
  const emojiHint = emoji.field.value ? t('emojiHint') : t('automaticHint');

  function selectPhoto(newPhoto) {
    setUploadedPhoto(newPhoto);
    photoId.field.onChange(newPhoto.id);
  }

  function selectEmoji(newEmoji) {
    emoji.field.onChange(newEmoji);
    photoId.field.onChange(null);
    setIsSheetVisible(false);
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        title={t('label')}
        subtitle={photo ? t('photoHint') : emojiHint}
        leading={
          <GroupPicture picture={{ emoji: emoji.field.value ?? defaultEmoji, photo }} size={56} />
        }
        trailing={upload.isPending && <Spinner />}
        loading={upload.isPending}
        showsValue
        onPress={openSheet}
      >
        <FieldError message={(photoId.fieldState.error ?? emoji.fieldState.error)?.message} />
      </ListRow>
      <PictureSheet
        visible={isSheetVisible}
        selectedEmoji={photo ? null : emoji.field.value}
        onSelectEmoji={selectEmoji}
        onPickPhoto={(source) => pickImage({ source, squareSize: PHOTO_SIZE_PX })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
