import { monthsInYear } from 'date-fns/constants';

import { i18n } from '../../i18n';
import { formatDate, toWallClock } from '../../lib/dates';

const DISPLAY_ORDER = ['yearly', 'monthly', 'lifetime'];

export const findPlan = (plans, planId) => plans.find((plan) => plan.id === planId);

export const sortPlans = (plans) =>
  DISPLAY_ORDER.map((planId) => findPlan(plans, planId)).filter(Boolean);

/** Returns the integer percentage that the yearly plan saves over the monthly one, or 0. */
export function computeYearlySavingPercent(plans) {
  const monthly = findPlan(plans, 'monthly');
  const yearly = findPlan(plans, 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.price) / (monthly.price * monthsInYear)));
}

/** Returns the status text of an entitlement: lifetime, active, lapsed or free. */
export function describeEntitlement({ premium, premiumUntil }) {
  if (!premiumUntil) return i18n.t(premium ? 'premium:status.lifetime' : 'premium:status.free');
  const date = formatDate(toWallClock(premiumUntil));
  return i18n.t(premium ? 'premium:status.active' : 'premium:status.lapsed', { date });
}
