export { GroupNotificationsScreen as default } from '../../../../src/features/notifications/GroupNotificationsScreen';
