import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, LinkedText, openLink, Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { splitLinks } from '../../../lib/links';
import { describeMessage, formatMessageTime, getSenderName } from '../message-text';
import { LONG_PRESS_DELAY_MS } from './MessageCard';
import { computePictureSize, MessagePicture } from './MessagePicture';
import { Quote } from './Quote';

const OWN_TONES = { text: 'onInverse', secondary: 'onInverseSecondary' };
const OTHER_TONES = { text: 'primary', secondary: 'secondary' };

function Timestamp({ message, tone }) {
  const isSending = message.unsent && !message.unsent.errorMessage;
  return (
    <View className="ml-auto flex-row items-center gap-1">
      {isSending && <Icon name="clock" size={11} tone={tone} />}
      <Text variant="label" weight="medium" tone={tone} tabular>
        {formatMessageTime(message)}
      </Text>
    </View>
  );
}

function DeletedNotice({ tone }) {
  const { t } = useTranslation('chat');
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name="slash" size={13} tone={tone} />
      <Text tone={tone} className="shrink">
        {t('deleted')}
      </Text>
    </View>
  );
}

export function MessageBubble({ row, actions }) {
  const { t } = useTranslation('chat');
  const { width: windowWidth } = useWindowDimensions();
  const { message, isOwn, isFirstOfRun, isLastOfRun, isQuoteHidden } = row;
  const { photo, gif, replyTo, text, isDeleted } = message;
  const tones = isOwn ? OWN_TONES : OTHER_TONES;
  const pictureSize = (photo ?? gif) && computePictureSize(photo ?? gif, windowWidth);
  const hasName = !isOwn && isFirstOfRun;
  const hasHeader = hasName || Boolean(replyTo);
  const openMenu = isDeleted ? undefined : () => actions.openMenu(message);

  const showOriginal = isQuoteHidden ? undefined : () => actions.showMessage(replyTo);

  // A screen reader treats the bubble as one element, so its menu and links are actions.
  const linkActions = splitLinks(text)
    .filter(({ href }) => href)
    .map(({ href, text: link }) => ({ name: href, label: t('openLink', { link }) }));
  const menuAction = { name: 'longpress', label: t('menu.open') };
  const runAccessibilityAction = ({ nativeEvent: { actionName } }) =>
    actionName === menuAction.name ? openMenu() : openLink(actionName);

  return (
    <Pressable
      role="article"
      aria-label={describeMessage(row)}
      accessibilityActions={isDeleted ? [] : [menuAction, ...linkActions]}
      onAccessibilityAction={runAccessibilityAction}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={openMenu}
      onPress={pictureSize ? () => actions.openPicture(message) : undefined}
      className={joinClassNames(
        'max-w-[80%] shrink overflow-hidden rounded-t-message active:opacity-90',
        isOwn ? 'rounded-bl-message bg-ownBubble' : 'rounded-br-message bg-bubble',
        isOwn && (isLastOfRun ? 'rounded-br-md' : 'rounded-br-message'),
        !isOwn && (isLastOfRun ? 'rounded-bl-md' : 'rounded-bl-message'),
      )}
      style={pictureSize ? { width: pictureSize.width } : undefined}
    >
      {hasHeader && (
        <View className={joinClassNames('gap-1 px-3 pt-2', (pictureSize || replyTo) && 'pb-1.5')}>
          {hasName && (
            <Text variant="label" tone="accent" numberOfLines={1}>
              {getSenderName(message)}
            </Text>
          )}
          {replyTo && (
            <Pressable onPress={showOriginal} onLongPress={openMenu}>
              <Quote message={replyTo} isOnInverse={isOwn} isHidden={isQuoteHidden} />
            </Pressable>
          )}
        </View>
      )}
      {pictureSize && (
        <MessagePicture message={message} height={pictureSize.height}>
          {!text && (
            <View
              className={joinClassNames(
                'absolute right-2 rounded-full bg-surfaceInverse px-2 py-0.5',
                // A GIF has its own caption along the bottom edge.
                gif ? 'top-2' : 'bottom-2',
              )}
            >
              <Timestamp message={message} tone="onInverse" />
            </View>
          )}
        </MessagePicture>
      )}
      {(text !== '' || isDeleted) && (
        <View
          className={joinClassNames(
            'flex-row flex-wrap items-end gap-x-2 px-3 pb-2',
            hasHeader && !pictureSize ? 'pt-0.5' : 'pt-2',
          )}
        >
          {isDeleted ? (
            <DeletedNotice tone={tones.secondary} />
          ) : (
            <View className="max-w-full">
              <LinkedText tone={tones.text} onLinkLongPress={openMenu}>
                {text}
              </LinkedText>
            </View>
          )}
          <Timestamp message={message} tone={tones.secondary} />
        </View>
      )}
    </Pressable>
  );
}
