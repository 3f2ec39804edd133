import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../../api/connectivity';
import inputLimits from '../../../api/inputLimits.json';
import {
  ActionSheet,
  FieldError,
  Icon,
  IconButton,
  Input,
  Text,
  Touchable,
} from '../../../components/ui';
import { usePickImage } from '../../../contexts/usePickImage';
import { isAdmin } from '../../groups/permissions';
import { getChatPath, getNewPollPath } from '../../groups/routes';
import { getSenderName } from '../message-text';
import { EMPTY_DRAFT } from '../useDraft';
import { GifSheet } from './GifSheet';
import { TransparencyBackdrop } from './MessagePicture';
import { Quote } from './Quote';

const MAX_LENGTH = inputLimits.MessageInput.text.maxLength;
// The largest scale at which the placeholder fits on one line at 320 points wide.
const MAX_FONT_SCALE = 1.8;
const PREVIEW_STYLE = { width: 56, height: 56, borderRadius: 10 };

function Notice({ icon, children }) {
  return (
    <View role="status" className="flex-row items-center justify-center gap-2">
      <Icon name={icon} size={14} tone="secondary" />
      <Text variant="caption" tone="secondary" className="shrink">
        {children}
      </Text>
    </View>
  );
}

export function ReadOnlyNotice() {
  const { t } = useTranslation('chat');
  return (
    <View className="mx-4 mt-3 min-h-11 justify-center rounded-card bg-surface px-4 py-2">
      <Notice icon="lock">{t('composer.readOnly')}</Notice>
    </View>
  );
}

function Attachment({ removeLabel, onRemove, children }) {
  return (
    <View className="flex-row items-center rounded-message bg-surface py-2 pl-3 pr-1">
      <View className="flex-1">{children}</View>
      <IconButton icon="x" variant="muted" size={28} label={removeLabel} onPress={onRemove} />
    </View>
  );
}

function DraftAttachments({ group, draft: { replyTo, image, isAnnouncement }, onChange }) {
  const { t } = useTranslation('chat');
  return (
    <>
      {isAnnouncement && (
        <Attachment
          removeLabel={t('composer.cancelAnnouncement')}
          onRemove={() => onChange({ isAnnouncement: false })}
        >
          <Text variant="overline" tone="accent">
            {t('composer.announcement')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(group.announcement ? 'composer.replacementHint' : 'composer.announcementHint')}
          </Text>
        </Attachment>
      )}
      {replyTo && (
        <Attachment
          removeLabel={t('composer.cancelReply')}
          onRemove={() => onChange({ replyTo: null })}
        >
          <Quote
            message={replyTo}
            title={t('composer.replyingTo', { name: getSenderName(replyTo) })}
          />
        </Attachment>
      )}
      {image && (
        <Attachment
          removeLabel={t('composer.removePhoto')}
          onRemove={() => onChange({ image: null })}
        >
          <View className="flex-row items-center gap-3">
            <View className="overflow-hidden" style={PREVIEW_STYLE}>
              <TransparencyBackdrop />
              <Image
                source={{ uri: image.uri }}
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
            </View>
            <Text variant="caption" tone="secondary" className="flex-1">
              {t('composer.photoAttached')}
            </Text>
          </View>
        </Attachment>
      )}
    </>
  );
}

/** `onSend` receives `{ text, replyTo, image, isAnnouncement }` or `{ text, replyTo, gif }`. */
export function Composer({ group, inputRef, draft, isReady, onChange, onSend }) {
  const { t } = useTranslation('chat');
  const isOffline = useIsOffline();
  const pickImage = usePickImage({
    path: getChatPath(group.id),
    onPicked: (image) => onChange({ image, isAnnouncement: false }),
  });
  const [visibleSheet, setVisibleSheet] = useState(null);
  const text = draft.text.trim();
  // The server counts code points.
  const excessLength = Array.from(text).length - MAX_LENGTH;
  const isAvailable = isReady && !isOffline;
  const canSend = isAvailable && excessLength <= 0 && (text !== '' || draft.image !== null);

  function openSheet(name) {
    Keyboard.dismiss();
    setVisibleSheet(name);
  }

  function sendDraft() {
    onSend({ ...draft, text });
    onChange(EMPTY_DRAFT);
  }

  function startAnnouncement() {
    onChange({ isAnnouncement: true });
    inputRef.current?.focus();
  }

  function sendGif(gif) {
    setVisibleSheet(null);
    onSend({ text: '', replyTo: draft.replyTo, gif });
    onChange({ replyTo: null });
  }

  return (
    <View className="gap-2 px-4 pt-3">
      {isOffline && <Notice icon="wifi-off">{t('composer.offline')}</Notice>}
      <DraftAttachments group={group} draft={draft} onChange={onChange} />
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="plus"
          label={t('composer.add')}
          disabled={!isAvailable}
          onPress={() => openSheet('menu')}
        />
        <View className="flex-1 flex-row items-end rounded-[22px] bg-surface pl-4 pr-1">
          <Input
            ref={inputRef}
            multiline
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            aria-label={t('composer.label')}
            placeholder={t(draft.image ? 'composer.captionPlaceholder' : 'composer.label')}
            value={draft.text}
            onChangeText={(value) => onChange({ text: value })}
            className="max-h-32 min-h-11 flex-1 py-3"
          />
          <Touchable
            aria-label={t('gifs.open')}
            disabled={!isAvailable || draft.isAnnouncement}
            className="min-h-11 min-w-11 items-center justify-center"
            onPress={() => openSheet('gif')}
          >
            <Text variant="label" tone="secondary" maxFontSizeMultiplier={1.4}>
              {t('kinds.gif')}
            </Text>
          </Touchable>
        </View>
        <IconButton
          icon="arrow-up"
          variant="accent"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {excessLength > 0 && (
        <FieldError message={t('composer.tooLong', { count: excessLength, max: MAX_LENGTH })} />
      )}
      <ActionSheet
        visible={visibleSheet === 'menu'}
        title={t('composer.addTitle')}
        onClose={() => setVisibleSheet(null)}
        actions={[
          {
            label: t('composer.camera'),
            icon: 'camera',
            onPress: () => pickImage({ source: 'camera' }),
          },
          {
            label: t('composer.library'),
            icon: 'image',
            onPress: () => pickImage({ source: 'library' }),
          },
          {
            label: t('composer.poll'),
            icon: 'bar-chart-2',
            onPress: () => router.navigate(getNewPollPath(group.id)),
          },
          // An announcement is text only, so that it fits an email and the pinned row.
          isAdmin(group) &&
            draft.image === null && {
              label: t('composer.announce'),
              hint: t('composer.announceHint'),
              icon: 'volume-2',
              onPress: startAnnouncement,
            },
        ]}
      />
      <GifSheet
        visible={visibleSheet === 'gif'}
        onClose={() => setVisibleSheet(null)}
        onSelect={sendGif}
      />
    </View>
  );
}
