/** The wording of a `SeriesPlanView`, the server's plan for an edit of a series. */
import { i18n } from '../../i18n';
import {
  formatDay,
  formatDuration,
  formatShortDate,
  formatTime,
  formatWeekday,
  getDatePart,
  getEpochDay,
  preventWrapping,
} from '../../lib/dates';
import { describeCost } from '../costs/cost-text';
import { joinParts } from '../occurrences/occurrence-text';

const translate = (key, values) => i18n.t(`series:review.${key}`, values);
const getDate = (start) => getDatePart(start.localStartsAt);
const hasNewDate = ({ start, newStart }) => newStart && getDate(newStart) !== getDate(start);
// No-break spaces keep each date on one line.
const formatDates = (starts) =>
  starts.map((start) => preventWrapping(formatShortDate(getDate(start)))).join(', ');

// Two intervals of each frequency.
const MIN_GAP_DAYS_BY_FREQUENCY = { weekly: 14, biweekly: 28, monthly: 62 };

const FORMATTER_BY_FIELD = {
  title: String,
  venueName: String,
  venueAddress: String,
  arrivalNotes: String,
  durationMin: formatDuration,
  threshold: String,
  capacity: String,
  guestLimit: String,
  rsvpLeadDays: (count) => translate('daysBefore', { count }),
  reminderLeadHours: (count) => translate('hoursBefore', { count }),
  decisionLeadHours: (count) => translate('hoursBefore', { count }),
  endDate: formatDay,
  note: String,
};

/** Returns a line such as "Venue: Astro pitch" for each detail that `values` changes. */
export function describeChangedDetails(series, values) {
  const lines = Object.entries(FORMATTER_BY_FIELD)
    .filter(([name]) => values[name] !== series[name])
    .map(([name, formatValue]) =>
      translate(`details.${name}`, {
        value: values[name] ? formatValue(values[name]) : translate('noValue'),
      }),
    );
  if (values.costMinor !== series.costMinor || values.costMode !== series.costMode) {
    lines.push(translate('details.cost', { value: describeCost(values, series.currency) }));
  }
  const hasNewPin = values.lat !== series.lat || values.lng !== series.lng;
  return hasNewPin && values.venueName === series.venueName
    ? [...lines, translate('details.pin')]
    : lines;
}

/** The `context` and values that select the text for a new day, a new time or new details. */
function getChangeValues(item) {
  const { start, newStart } = item;
  if (!newStart) return { context: 'details', day: formatDay(start.localStartsAt) };
  const [context, formatStart] = hasNewDate(item) ? ['day', formatDay] : ['time', formatTime];
  return {
    context,
    day: formatDay(start.localStartsAt),
    from: formatStart(start.localStartsAt),
    to: formatStart(newStart.localStartsAt),
  };
}

function describeStayReason({ stayReason, changedFields }) {
  if (!stayReason) return null;
  const hasNewDetails = changedFields.length > 0;
  return translate(`stayReason.${stayReason}`, { context: hasNewDetails ? 'details' : undefined });
}

/** The label of the switch that accepts `item.offer`. */
export function describeOffer(item) {
  const values = getChangeValues(item);
  if (item.offer === 'cancel') return translate('cancel', values);
  return translate(item.stayReason === 'date_occupied' ? 'offerBlocked' : 'offer', values);
}

/** Returns the `{ start, tone, title, subtitle }` of the row of an occurrence with an offer. */
export function describeOfferRow(item, isAccepted) {
  const { start, offer, rsvpCount: count } = item;
  const values = getChangeValues(item);
  const answers = joinParts([
    item.hasOverrides && item.title,
    count > 0 && translate('answers', { count }),
  ]);
  if (!isAccepted) {
    const title = translate(offer === 'cancel' ? 'askCancel' : 'askUpdate', values);
    return { start, tone: 'muted', title, subtitle: joinParts([translate('stays'), answers]) };
  }
  if (offer === 'cancel') {
    return { start, tone: 'danger', title: translate('cancel', values), subtitle: answers };
  }
  const isUpdated = item.changedFields.length > 0;
  return {
    start: item.newStart ?? start,
    tone: isUpdated ? 'soft' : 'muted',
    title: translate(isUpdated ? 'update' : 'stays', values),
    subtitle: joinParts([translate('keepsAnswers', { count }), describeStayReason(item)]),
  };
}

/** Returns the row of an occurrence that is cancelled, has overrides or cannot move. */
export function describeExceptionRow(item) {
  const { start, newStart, title, stayReason } = item;
  const values = getChangeValues(item);
  const row = { start: newStart ?? start, tone: 'muted' };
  if (item.isCancelled) {
    const subtitle = hasNewDate(item) ? translate('replaces', values) : null;
    return { ...row, title: translate('staysCancelled'), subtitle };
  }
  if (stayReason) {
    return {
      ...row,
      title: translate('titleStays', { title }),
      subtitle: describeStayReason(item),
    };
  }
  const subtitle = joinParts([translate('update', values), translate('keepsOverrides')]);
  return { ...row, tone: 'soft', title, subtitle };
}

function getSection(item) {
  if (item.offer) return item.offer === 'cancel' ? 'cancellable' : 'updatable';
  if (item.action === 'remove') return 'removed';
  if (item.stayReason === 'earlier') return 'unchanged';
  if (item.stayReason) return 'exceptions';
  if (item.action === 'keep') return 'unchanged';
  if (item.isCancelled || item.hasOverrides) return 'exceptions';
  return item.newStart ? 'moved' : 'updated';
}

/** Returns the occurrences of `plan` that the review shows in `section`. Each is in exactly one. */
export const selectSection = (plan, section) =>
  plan.occurrences.filter((item) => getSection(item) === section);

/** "Thursday" or "20:00" if that describes the new start of all `items`, and otherwise null. */
function describeCommonTarget(items) {
  const formatTarget = items.some(hasNewDate) ? formatWeekday : formatTime;
  const targets = new Set(items.map((item) => formatTarget(item.newStart.localStartsAt)));
  return targets.size === 1 ? [...targets][0] : null;
}

/** Returns a `{ key, icon, title, subtitle }` for each kind of date that has no row of its own. */
export function summarizeOtherDates(plan) {
  const listStarts = (section) => selectSection(plan, section).map((item) => item.start);
  const moved = selectSection(plan, 'moved');
  const target = describeCommonTarget(moved);
  return [
    {
      key: target ? 'movedTo' : 'moved',
      icon: 'repeat',
      starts: moved.map((item) => item.newStart),
    },
    { key: 'updated', icon: 'edit-2', starts: listStarts('updated') },
    { key: 'added', icon: 'plus', starts: plan.newStarts },
    { key: 'removed', icon: 'minus', starts: listStarts('removed') },
    {
      key: 'inBreak',
      icon: 'pause',
      starts: plan.breakDates.map((date) => ({ localStartsAt: date })),
    },
    { key: 'unchanged', icon: 'calendar', starts: listStarts('unchanged') },
  ]
    .filter(({ starts }) => starts.length > 0)
    .map(({ key, icon, starts }) => ({
      key,
      icon,
      title: translate(`summary.${key}`, { count: starts.length, target }),
      subtitle: formatDates(starts),
    }));
}

/** Describes a long gap after the dates that stay, which a distant first date causes. */
export function describeGap(plan, previousFrequency) {
  const lastEarlier = plan.occurrences.findLast((item) => item.stayReason === 'earlier');
  const [nextDate] = plan.occurrences
    .filter((item) => item.stayReason !== 'earlier' && ['keep', 'update'].includes(item.action))
    .map((item) => (item.action === 'update' && item.newStart) || item.start)
    .concat(plan.newStarts)
    .map(getDate)
    .sort();
  if (!lastEarlier || !nextDate) return null;
  const lastDate = getDate(lastEarlier.start);
  const dayCount = getEpochDay(nextDate) - getEpochDay(lastDate);
  if (dayCount <= MIN_GAP_DAYS_BY_FREQUENCY[previousFrequency]) return null;
  return translate('gap', { from: formatShortDate(lastDate), to: formatShortDate(nextDate) });
}
