export { ChatTab } from './ChatTab';
export { BlockedUsersRow } from './components/BlockedUsersRow';
export { ReportsBanner } from './components/ReportsBanner';
export { isConversationOpen } from './open-conversation';
