export { PinnedAnnouncementRow } from './announcements/PinnedAnnouncementRow';
export { ChatTab } from './ChatTab';
export { BlockedUsersRow } from './components/BlockedUsersRow';
export { FailedMessagesBanner } from './components/FailedMessagesBanner';
export { ReportsBanner } from './components/ReportsBanner';
export { isConversationOpen } from './open-conversation';
export { useCreatePoll } from './polls/api';
export { useFailedMessageCount } from './useUnsentMessages';
