import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { QueryContent } from '../../components/QueryContent';
import { EmptyState, ScrollContent, useBottomInset } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { useSetReaction } from './api';
import { ChatSkeleton } from './components/ChatSkeleton';
import { Composer, ReadOnlyNotice } from './components/Composer';
import { MessageActionSheet } from './components/MessageActionSheet';
import { MessageList } from './components/MessageList';
import { PictureViewer } from './components/PictureViewer';
import { hasReacted } from './conversation';
import { buildRows } from './rows';
import { useConversation } from './useConversation';
import { useDraft } from './useDraft';
import { useReadMarker } from './useReadMarker';
import { useUnsentMessages } from './useUnsentMessages';

const KEYBOARD_GAP = 8;
// The message outlasts `isVisible`, so that a modal keeps its content while it fades out.
const CLOSED_MODAL = { message: null, isVisible: false };

function Conversation({ group, conversation, unreadRange, onRefresh }) {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const { haptics } = useAdapters();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [menu, setMenu] = useState(CLOSED_MODAL);
  const [viewer, setViewer] = useState(CLOSED_MODAL);
  const [draft, updateDraft] = useDraft(group.id);
  const { mutate: setReaction } = useSetReaction(group.id);
  const { unsentMessages, isReady, sendMessage, retryMessage, discardMessage } = useUnsentMessages(
    group.id,
    conversation.messages,
  );

  const rows = useMemo(
    () => buildRows({ conversation, unsentMessages, unreadRange, user }),
    [conversation, unsentMessages, unreadRange, user],
  );

  // Memoized, so that typing does not render the list again.
  const rowActions = useMemo(
    () => ({
      canReact: !group.isReadOnly,
      retryMessage,
      openMenu(message) {
        haptics.playImpact();
        Keyboard.dismiss();
        setMenu({ message, isVisible: true });
      },
      openPicture(message) {
        Keyboard.dismiss();
        setViewer({ message, isVisible: true });
      },
      toggleReaction(message, emoji) {
        const isSelected = !hasReacted(message, user.id, emoji);
        setReaction({ messageId: message.id, emoji, isSelected });
      },
    }),
    [group.isReadOnly, retryMessage, haptics, setReaction, user.id],
  );

  function startReply({ id, kind, sender, text }) {
    updateDraft({ replyTo: { id, kind, sender, text, isDeleted: false } });
    inputRef.current?.focus();
  }

  function sendAndScroll(content) {
    sendMessage(content);
    listRef.current?.scrollToEnd();
  }

  return (
    <>
      {rows.length > 0 ? (
        <MessageList
          // The list opens at the unread marker, which may be known only after the cached rows.
          key={unreadRange?.lastSequence > unreadRange?.afterSequence ? 'unread' : 'read'}
          listRef={listRef}
          groupId={group.id}
          rows={rows}
          olderCursor={conversation.startSequence}
          rowActions={rowActions}
        />
      ) : (
        <ScrollContent onRefresh={onRefresh}>
          <EmptyState
            icon="message-circle"
            title={t('empty.title')}
            message={t(group.isReadOnly ? 'empty.readOnlyMessage' : 'empty.message')}
          />
        </ScrollContent>
      )}
      {group.isReadOnly ? (
        <ReadOnlyNotice />
      ) : (
        <Composer
          inputRef={inputRef}
          draft={draft}
          isReady={isReady}
          onChange={updateDraft}
          onSend={sendAndScroll}
        />
      )}
      <MessageActionSheet
        group={group}
        message={menu.message}
        visible={menu.isVisible}
        onClose={() => setMenu({ ...menu, isVisible: false })}
        onReact={rowActions.toggleReaction}
        onReply={startReply}
        onRetry={retryMessage}
        onDiscard={discardMessage}
      />
      <PictureViewer
        message={viewer.message}
        visible={viewer.isVisible}
        onClose={() => setViewer({ ...viewer, isVisible: false })}
      />
    </>
  );
}

function Chat({ group }) {
  const bottomInset = useBottomInset();
  const query = useConversation(group.id);
  const unreadRange = useReadMarker(group.id, query);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home indicator, so the bottom inset slides under it.
      keyboardVerticalOffset={KEYBOARD_GAP - bottomInset}
      style={{ flex: 1 }}
    >
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        <QueryContent query={query} skeleton={<ChatSkeleton />} className="flex-1 px-4">
          {(conversation) => (
            <Conversation
              group={group}
              conversation={conversation}
              unreadRange={unreadRange}
              onRefresh={query.refetch}
            />
          )}
        </QueryContent>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Fills the space under the group's header. The key keeps a draft from changing groups. */
export function ChatTab({ group }) {
  return <Chat key={group.id} group={group} />;
}
