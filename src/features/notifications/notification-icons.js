export const ICON_BY_NOTIFICATION_TYPE = {
  rsvp_opened: 'calendar',
  reminder: 'clock',
  someone_rsvped: 'user-check',
  chat: 'message-circle',
  event_status: 'check-circle',
};
