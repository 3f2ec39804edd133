import { buildId, GROUP_ID, NOW, POUND, validateSchema } from '../../support';

export const MEMBER_ID = buildId(1);

const LEDGER = {
  groupId: GROUP_ID,
  groupName: 'Tuesday Football',
  currency: POUND,
  paymentInstructions: 'Cash on the night',
  isReadOnly: false,
  nextCursor: null,
};

const SUMMARY = {
  userId: MEMBER_ID,
  displayName: 'Ana Ruiz',
  avatarUrl: null,
  owedMinor: 1000,
  isFormerMember: false,
  claim: null,
};

export const buildClaim = (overrides) => ({
  id: buildId(100),
  amountMinor: 1000,
  createdAt: NOW,
  isRejected: false,
  ...overrides,
});

export const buildPayment = (overrides) => ({
  id: buildId(200),
  kind: 'payment',
  amountMinor: -500,
  paidMinor: 500,
  occurredAt: NOW,
  localOccurredAt: '2027-01-10T18:00:00',
  note: '',
  recordedByName: 'Sam Okafor',
  occurrenceId: null,
  title: null,
  guests: 0,
  isNoShow: false,
  ...overrides,
});

export const buildBalance = (overrides) =>
  validateSchema('BalanceView', {
    ...LEDGER,
    ...SUMMARY,
    canManage: false,
    canClaim: true,
    items: [],
    ...overrides,
  });

export const buildBalanceItem = (overrides) => ({
  ...SUMMARY,
  unpaidEventCount: 0,
  unpaidGuestCount: 0,
  isUnreachable: false,
  ...overrides,
});

export const buildBalanceList = (overrides) =>
  validateSchema('BalanceListView', {
    ...LEDGER,
    items: [buildBalanceItem()],
    hasEntries: true,
    deletedAccountsOwedMinor: 0,
    remindableCount: 1,
    nextReminderAt: null,
    ...overrides,
  });
