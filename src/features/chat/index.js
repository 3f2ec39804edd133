export { ChatTab } from './ChatTab';
export { BlockedUsersRow } from './components/BlockedUsersRow';
export { isConversationOpen } from './open-conversation';
