import { act } from '@testing-library/react-native';

import { GROUP_ID, OCCURRENCE_ID, USER_ID, validateSchema, settleApp } from '../../support';

const TYPES = [
  'rsvp_opened',
  'reminder',
  'someone_rsvped',
  'chat',
  'event_status',
  'announcement',
  'poll',
];
const PREMIUM_ONLY_TYPES = ['rsvp_opened', 'reminder', 'someone_rsvped'];

/** Every switch is on, unless `fieldsByType` overrides it. */
export const buildPreferences = ({ fieldsByType = {}, ...overrides } = {}) =>
  validateSchema('NotificationPreferenceListView', {
    items: TYPES.map((type) => ({
      type,
      push: true,
      email: true,
      isEmailFallback: false,
      isPushPremiumOnly: PREMIUM_ONLY_TYPES.includes(type),
      ...fieldsByType[type],
    })),
    isPushAvailable: true,
    hasDeviceToken: true,
    ...overrides,
  });

export const buildGroupSettings = (disabledTypes = []) =>
  validateSchema('GroupNotificationSettingListView', {
    items: TYPES.filter((type) => type !== 'announcement').map((type) => ({
      type,
      isEnabled: !disabledTypes.includes(type),
    })),
  });

export const buildRedeemResult = (overrides) =>
  validateSchema('RsvpLinkResultView', {
    occurrenceId: OCCURRENCE_ID,
    groupId: GROUP_ID,
    title: 'Five-a-side',
    status: 'open',
    rosterCount: 9,
    threshold: 10,
    answer: 'in',
    waitlistPosition: null,
    ...overrides,
  });

export const RSVP_TOKEN = 'r'.repeat(43);

/** An "RSVP opened" push, with `dataOverrides` in its data. */
export const buildPush = (dataOverrides) => ({
  id: 'push-1',
  title: 'Five-a-side',
  body: 'Are you in?',
  categoryId: 'rsvp',
  data: {
    type: 'rsvp_opened',
    userId: USER_ID,
    groupId: GROUP_ID,
    occurrenceId: OCCURRENCE_ID,
    path: `/events/${OCCURRENCE_ID}`,
    rsvpToken: RSVP_TOKEN,
    ...dataOverrides,
  },
});

export async function respondToPush(app, answer, push = buildPush()) {
  await act(async () => {
    app.adapters.notifications.respond(push, answer);
  });
  await settleApp();
}
