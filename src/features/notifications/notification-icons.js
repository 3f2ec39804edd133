export const ICON_BY_NOTIFICATION_TYPE = {
  rsvp_opened: 'calendar',
  reminder: 'clock',
  someone_rsvped: 'user-check',
  chat: 'message-circle',
  announcement: 'volume-2',
  poll: 'bar-chart-2',
  event_status: 'check-circle',
};
