import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateRightToLeftText } from '../lib/bidi';
import account from './en/account.json';
import agenda from './en/agenda.json';
import announcements from './en/announcements.json';
import app from './en/app.json';
import attendance from './en/attendance.json';
import auth from './en/auth.json';
import breaks from './en/breaks.json';
import chat from './en/chat.json';
import common from './en/common.json';
import costs from './en/costs.json';
import groups from './en/groups.json';
import invitations from './en/invitations.json';
import location from './en/location.json';
import members from './en/members.json';
import notifications from './en/notifications.json';
import occurrences from './en/occurrences.json';
import polls from './en/polls.json';
import premium from './en/premium.json';
import series from './en/series.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import teams from './en/teams.json';
import shortfalls from './en/shortfalls.json';
import standingAnswers from './en/standing-answers.json';

const en = {
  account,
  agenda,
  announcements,
  app,
  attendance,
  auth,
  breaks,
  chat,
  common,
  costs,
  groups,
  invitations,
  location,
  members,
  notifications,
  occurrences,
  polls,
  premium,
  series,
  settings,
  sharing,
  teams,
  shortfalls,
  standingAnswers,
};

export const i18n = createInstance();

// Hermes may lack Intl.PluralRules. i18next then applies the English one/other rule, so a
// language with other plural forms needs a polyfill.
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup, so this replaces the HTML escaping.
  interpolation: { escape: isolateRightToLeftText },
});

/** Returns the text props of a confirm dialog, from the entries under `key`. */
export const translateDialog = (key, values) => ({
  title: i18n.t(`${key}.title`, values),
  message: i18n.t(`${key}.message`, values),
  confirmLabel: i18n.t(`${key}.confirm`),
  cancelLabel: i18n.t([`${key}.cancel`, 'actions.cancel']),
});
