import { buildMessage, buildMessagePage, buildMessages } from '../../features/chat/builders';
import { buildBalance } from '../../features/costs/builders';
import { buildInvitation } from '../../features/invitations/fixtures';
import { buildMember, buildMemberList } from '../../features/members/builders';
import { buildPreferences, buildRedeemResult } from '../../features/notifications/builders';
import { buildSettingList } from '../../features/standing-answers/builders';
import {
  buildGroupDetail,
  buildOccurrenceDetail,
  buildPage,
  GROUP_ID,
  NOW,
  OCCURRENCE_ID,
} from '../../support';

export const GROUP_PATH = `/groups/${GROUP_ID}`;
export const OCCURRENCE_PATH = `/events/${OCCURRENCE_ID}`;
export const OCCURRENCE_URL = `https://regulars.test${OCCURRENCE_PATH}`;

export const OCCURRENCE_ROUTE = 'GET /occurrences/{id}';
export const REDEEM_ROUTE = 'POST /rsvp-links/redeem';

const ANNOUNCEMENT = {
  id: buildMessage().id,
  text: 'New gate code',
  senderName: 'Ana',
  createdAt: NOW,
  isSeen: true,
  seenCount: null,
  isResent: false,
};

/** The responses for each screen that a link or a notification opens. */
export const buildScreenHandlers = () => ({
  [OCCURRENCE_ROUTE]: buildOccurrenceDetail(),
  [REDEEM_ROUTE]: buildRedeemResult(),
  'GET /occurrences/{id}/location-shares': buildPage([]),
  'GET /groups/{id}': buildGroupDetail({ announcement: ANNOUNCEMENT }),
  'GET /groups/{id}/messages': buildMessagePage(buildMessages(1)),
  'GET /groups/{id}/members': buildMemberList([buildMember()]),
  'GET /groups/{id}/balance': buildBalance({ owedMinor: 1000 }),
  'GET /groups/{id}/standing-answers': buildSettingList(),
  'GET /invitations/{code}': buildInvitation(),
  'GET /me/notification-preferences': buildPreferences(),
});
