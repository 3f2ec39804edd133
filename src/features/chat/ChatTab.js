import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { ReactorsSheet } from './components/ReactorsSheet';
import { hasReacted } from './conversation';
import { VotesSheet } from './polls/VotesSheet';
import { buildRows } from './rows';
import { useConversation } from './useConversation';
import { useDraft, useDraftQuoteSync } from './useDraft';
import { useMessageModal } from './useMessageModal';
import { useUnreadMessages } from './useUnreadMessages';
import { useUnsentMessages } from './useUnsentMessages';

const KEYBOARD_GAP = 8;

function Conversation({ group, conversation, fetchedAt, onRefresh }) {
  const { t } = useTranslation('chat');
  const { user } = useSession();
  const { haptics } = useAdapters();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [menuProps, openMenu] = useMessageModal(conversation);
  const [viewerProps, openPicture] = useMessageModal(conversation);
  const [reactorsProps, openReactors] = useMessageModal(conversation);
  const [votesProps, openVotes] = useMessageModal(conversation);
  const [votesOptionIndex, setVotesOptionIndex] = useState(0);
  const [draft, updateDraft] = useDraft(group.id);
  useDraftQuoteSync(group.id, conversation, draft.replyTo, updateDraft);
  const { markerSequence, ...unreadProps } = useUnreadMessages(group.id, conversation, fetchedAt);
  const { mutate: setReaction } = useSetReaction(group.id);
  const { unsentMessages, isReady, sendMessage, retryMessage, discardMessage } = useUnsentMessages(
    group,
    conversation.messages,
  );

  const rows = useMemo(
    () => buildRows({ conversation, unsentMessages, markerSequence, user }),
    [conversation, unsentMessages, markerSequence, user],
  );

  // Memoized, so that typing does not render the list again.
  const rowActions = useMemo(
    () => ({
      canReact: !group.isReadOnly,
      retryMessage,
      openPicture,
      openReactors,
      openVotes(message, optionIndex) {
        setVotesOptionIndex(optionIndex);
        openVotes(message);
      },
      openMenu(message) {
        haptics.playImpact();
        openMenu(message);
      },
      toggleReaction(message, emoji) {
        const isSelected = !hasReacted(message, user.id, emoji);
        setReaction({ messageId: message.id, emoji, isSelected });
      },
    }),
    [
      group.isReadOnly,
      retryMessage,
      openPicture,
      openReactors,
      openVotes,
      openMenu,
      haptics,
      setReaction,
      user.id,
    ],
  );

  function startReply({ id, sequence, kind, sender, text }) {
    updateDraft({ replyTo: { id, sequence, kind, sender, text, isDeleted: false } });
    inputRef.current?.focus();
  }

  function submitMessage(content) {
    sendMessage(content);
    // The list would otherwise return to the first unread message.
    unreadProps.onSeen(Infinity);
    listRef.current?.scrollToEnd();
  }

  return (
    <>
      {rows.length > 0 ? (
        <MessageList
          ref={listRef}
          {...unreadProps}
          group={group}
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
          group={group}
          inputRef={inputRef}
          draft={draft}
          isReady={isReady}
          onChange={updateDraft}
          onSend={submitMessage}
        />
      )}
      <MessageActionSheet
        group={group}
        {...menuProps}
        onReact={rowActions.toggleReaction}
        onReply={startReply}
        onShowReactors={openReactors}
        onRetry={retryMessage}
        onDiscard={discardMessage}
      />
      <PictureViewer {...viewerProps} />
      <ReactorsSheet {...reactorsProps} />
      <VotesSheet
        {...votesProps}
        group={group}
        optionIndex={votesOptionIndex}
        onSelectOption={setVotesOptionIndex}
      />
    </>
  );
}

/** Fills the space under the group's header. Its parent is keyed by `group.id`. */
export function ChatTab({ group }) {
  const bottomInset = useBottomInset();
  const query = useConversation(group.id);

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
              fetchedAt={query.dataUpdatedAt}
              onRefresh={query.refetch}
            />
          )}
        </QueryContent>
      </View>
    </KeyboardAvoidingView>
  );
}
