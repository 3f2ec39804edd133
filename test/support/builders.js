import { addDays, addMinutes } from 'date-fns';

import { validateSchema } from './openapi';

/** The fake clock's start: Sunday 10 January 2027. */
export const NOW = '2027-01-10T18:00:00Z';
export const SESSION_TOKEN = 'session-token';
export const POUND = { code: 'GBP', digits: 2, symbol: '£', localSymbol: '£' };

/** Returns the UUID with the given `number`. */
export const buildId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const USER_ID = buildId(9001);
export const GROUP_ID = buildId(9002);
export const SERIES_ID = buildId(9003);
export const OCCURRENCE_ID = buildId(9004);

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

export const buildUser = (overrides) =>
  validateSchema('UserView', {
    id: USER_ID,
    email: 'sam@example.com',
    displayName: 'Sam Okafor',
    avatarUrl: null,
    theme: 'system',
    premium: false,
    premiumUntil: null,
    isEmailVerified: true,
    requiresCurrentPassword: true,
    isPushAvailable: true,
    isPurchaseAvailable: true,
    operatorEmail: 'operator@example.com',
    ...overrides,
  });

export const buildSession = (overrides) =>
  validateSchema('SessionView', { token: SESSION_TOKEN, user: buildUser(), ...overrides });

export const buildRsvp = (overrides) =>
  validateSchema('RsvpView', {
    answer: 'in',
    guests: 0,
    note: '',
    waitlistPosition: null,
    isAnsweredByAdmin: false,
    updatedAt: NOW,
    ...overrides,
  });

/** By default the signed-in user's row, with no reply. */
export const buildRosterEntry = (overrides) =>
  validateSchema('RosterEntry', {
    userId: USER_ID,
    displayName: 'Sam Okafor',
    avatarUrl: null,
    isPlaceholder: false,
    ...buildRsvp(),
    answer: null,
    updatedAt: overrides?.answer ? NOW : null,
    ...overrides,
  });

function buildOccurrenceTimes({
  startsAt = '2027-01-12T19:00:00Z',
  durationMin = 90,
  utcOffsetMin = 0,
}) {
  const endsAt = addMinutes(startsAt, durationMin).toISOString();
  const rsvpOpensAt = addDays(startsAt, -7).toISOString();
  const toLocal = (instant) => addMinutes(instant, utcOffsetMin).toISOString().slice(0, 19);
  return {
    startsAt,
    endsAt,
    rsvpOpensAt,
    locationOpensAt: addMinutes(startsAt, -30).toISOString(),
    localStartsAt: toLocal(startsAt),
    localEndsAt: toLocal(endsAt),
    localRsvpOpensAt: toLocal(rsvpOpensAt),
    durationMin,
    utcOffsetMin,
  };
}

const isAcceptingRsvps = (status = 'open') => ['open', 'confirmed'].includes(status);

/** The other times follow from `startsAt`, and `canRsvp` from `status` and `isReadOnly`. */
export const buildOccurrence = (overrides = {}) =>
  validateSchema('OccurrenceView', {
    id: OCCURRENCE_ID,
    groupId: GROUP_ID,
    groupName: 'Tuesday Football',
    seriesId: SERIES_ID,
    title: 'Five-a-side',
    venueName: 'Riverside Park',
    venueAddress: '',
    arrivalNotes: '',
    lat: 51.5,
    lng: -0.12,
    note: '',
    ...buildOccurrenceTimes(overrides),
    decisionLeadHours: 0,
    decidesAt: null,
    localDecidesAt: null,
    timeZone: 'Europe/London',
    status: 'open',
    cancelReason: '',
    breakId: null,
    threshold: 10,
    capacity: null,
    guestLimit: 5,
    costMinor: null,
    costMode: 'total',
    currency: POUND,
    chargedCount: null,
    rosterCount: 0,
    remainingCapacity: null,
    waitlistCount: 0,
    version: 1,
    myRsvp: null,
    canRsvp: isAcceptingRsvps(overrides.status) && !overrides.isReadOnly,
    isReadOnly: false,
    isAttendanceMissing: false,
    isNotHeld: false,
    ...overrides,
  });

export function buildOccurrenceDetail(overrides) {
  const occurrence = buildOccurrence(overrides);
  return validateSchema('OccurrenceDetailView', {
    role: 'member',
    shareUrl: `https://regulars.test/events/${occurrence.id}`,
    nextManualReminderAt: null,
    unreachableUserIds: [],
    substituteRequest: null,
    roster: [buildRosterEntry(occurrence.myRsvp)],
    ...occurrence,
  });
}

/** The payload of `rsvp.changed` and `occurrence.status`. */
export const buildOccurrenceEvent = (overrides = {}) =>
  validateSchema('OccurrenceEvent', {
    groupId: GROUP_ID,
    occurrenceId: OCCURRENCE_ID,
    version: 2,
    previousVersion: (overrides.version ?? 2) - 1,
    status: 'open',
    isAcceptingRsvps: isAcceptingRsvps(overrides.status),
    cancelReason: '',
    rosterCount: 0,
    remainingCapacity: null,
    waitlistCount: 0,
    entries: [],
    vacatedWaitlistPositions: [],
    ...overrides,
  });

export const buildSeries = (overrides) =>
  validateSchema('SeriesView', {
    id: SERIES_ID,
    groupId: GROUP_ID,
    title: 'Five-a-side',
    venueName: 'Riverside Park',
    venueAddress: '',
    arrivalNotes: '',
    lat: 51.5,
    lng: -0.12,
    anchorDate: '2027-01-12',
    startLocal: '19:00',
    durationMin: 90,
    frequency: 'weekly',
    monthlyMode: 'day_of_month',
    endDate: null,
    rsvpLeadDays: 7,
    reminderLeadHours: 24,
    decisionLeadHours: 0,
    threshold: 10,
    capacity: null,
    guestLimit: 5,
    costMinor: null,
    costMode: 'total',
    active: true,
    ...overrides,
  });

const buildGroupFields = ({ role = 'member' } = {}) => ({
  id: GROUP_ID,
  name: 'Tuesday Football',
  picture: { emoji: '⚽', photo: null },
  description: '',
  timeZone: 'Europe/London',
  defaultThreshold: 10,
  memberCount: 24,
  unreadCount: 0,
  reportedMessageCount: 0,
  role,
  isReadOnly: false,
  isMuted: false,
  inviteCode: role === 'admin' ? 'K7MQ4TXD' : null,
  inviteUrl: role === 'admin' ? 'https://regulars.test/join/K7MQ4TXD' : null,
});

export const buildGroupCard = (overrides) =>
  validateSchema('GroupCardView', {
    ...buildGroupFields(overrides),
    nextOccurrence: null,
    nextBreak: null,
    unseenChanges: [],
    ...overrides,
  });

export const buildGroupList = (overrides) =>
  validateSchema('GroupListView', {
    ...buildPage([]),
    openOccurrences: [],
    todoItems: [],
    invitations: [],
    canAddGroup: true,
    ...overrides,
  });

export const buildGroupDetail = (overrides) =>
  validateSchema('GroupDetailView', {
    ...buildGroupFields(overrides),
    occurrences: [],
    nextCursor: null,
    isLastAdmin: false,
    isOnlyAccount: false,
    currency: POUND,
    owedMinor: null,
    nextOccurrenceAttendees: [],
    series: [],
    breaks: [],
    announcement: null,
    setupGuide: null,
    ...overrides,
  });

export const buildAgendaPage = (...pageArguments) => ({
  breaks: [],
  ...buildPage(...pageArguments),
});
