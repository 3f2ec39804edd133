import { ApiError } from '../../api/errors';
import { i18n } from '../../i18n';

const TONES = { active: 'success', expired: 'warning', unconfirmed: 'warning' };

/** Returns the `message` and Banner `tone` for the result of a purchase or restore. */
export const describeOutcome = (outcome) => ({
  message: i18n.t(`premium:outcomes.${outcome}`),
  tone: TONES[outcome] ?? 'info',
});

/** Only an `ApiError` has a user-facing `message`, so a store error gets a generic one. */
export const describeFailure = (error) => ({
  message: error instanceof ApiError ? error.message : i18n.t('premium:outcomes.failed'),
  tone: 'danger',
});
