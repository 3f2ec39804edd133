export { AnnouncementScreen as default } from '../../../../src/features/chat/announcements/AnnouncementScreen';
