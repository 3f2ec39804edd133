import { buildId, OCCURRENCE_ID, SERIES_ID, USER_ID, validateSchema } from '../../support';

export const PERIOD_ID = buildId(9101);

export const IN_OCCURRENCE = {
  id: OCCURRENCE_ID,
  title: 'Five-a-side',
  groupName: 'Tuesday Football',
  localStartsAt: '2027-01-12T19:00:00',
  waitlistPosition: null,
};

export const buildSetting = (overrides) =>
  validateSchema('StandingAnswerView', {
    seriesId: SERIES_ID,
    title: 'Five-a-side',
    anchorDate: '2027-01-12',
    startLocal: '19:00',
    frequency: 'weekly',
    monthlyMode: 'day_of_month',
    answer: 'ask',
    inOccurrences: [],
    ...overrides,
  });

export const buildSettingList = (overrides) =>
  validateSchema('StandingAnswerListView', {
    groupName: 'Tuesday Football',
    displayName: 'Sam Okafor',
    isReadOnly: false,
    items: [buildSetting()],
    awayPeriods: [],
    ...overrides,
  });

export const buildPeriod = (overrides) =>
  validateSchema('AwayPeriodView', {
    id: PERIOD_ID,
    userId: USER_ID,
    startDate: '2027-01-23',
    endDate: '2027-01-31',
    groupId: null,
    groupName: null,
    occurrenceTitle: null,
    isEnteredByAdmin: false,
    outCount: 1,
    inOccurrences: [],
    ...overrides,
  });

export const buildMemberPeriod = (overrides) =>
  validateSchema('MemberAwayPeriodView', {
    ...buildPeriod({ userId: buildId(1) }),
    displayName: 'Ana Ruiz',
    avatarUrl: null,
    canDelete: true,
    ...overrides,
  });
