export { ChatTab } from './ChatTab';
export { BlockedUsersRow } from './components/BlockedUsersRow';
export { FailedMessagesBanner } from './components/FailedMessagesBanner';
export { ReportsBanner } from './components/ReportsBanner';
export { isConversationOpen } from './open-conversation';
export { useFailedMessageCount } from './useUnsentMessages';
