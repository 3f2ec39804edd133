import { GROUP_ID, USER_ID } from '../../support';
import { buildMessage } from './builders';

export const buildDateOption = (localStartsAt) => ({
  text: null,
  startsAt: `${localStartsAt}Z`,
  localStartsAt,
});

export const buildResult = (voteCounts, fields) => ({
  voteCounts,
  voterCount: voteCounts.reduce((total, count) => total + count),
  closesAt: null,
  localClosesAt: null,
  isClosed: false,
  isDateChosen: false,
  ...fields,
});

export const buildOwnVote = (optionIndexes, version) => ({
  userId: USER_ID,
  optionIndexes,
  version,
});

export const buildPollMessage = (pollFields, messageFields) =>
  buildMessage({
    text: 'Poll: Team dinner\n• Pizza\n• Curry',
    poll: {
      question: 'Team dinner',
      options: ['Pizza', 'Curry'].map((text) => ({ text, startsAt: null, localStartsAt: null })),
      isMultipleChoice: false,
      utcOffsetMin: 0,
      result: buildResult([2, 0]),
      myVote: null,
      ...pollFields,
    },
    ...messageFields,
  });

export const buildPollEvent = (version, voteCounts, vote = null) => ({
  groupId: GROUP_ID,
  messageId: buildMessage().id,
  version,
  result: buildResult(voteCounts),
  vote,
});
