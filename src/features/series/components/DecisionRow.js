import { addHours } from 'date-fns/addHours';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, StepperRow, SwitchRow } from '../../../components/ui';
import { formatTime, getEpochDay, toWallClock } from '../../../lib/dates';
import { LIMITS } from '../schemas';

const HOURS_PER_DAY = 24;
const DEFAULT_LEAD_HOURS = 3;

/** Returns the time of day that is `leadHours` before `startLocal`, and how many days earlier. */
function subtractLeadTime(startLocal, leadHours) {
  const wallClock = toWallClock(addHours(`1970-01-01T${startLocal}Z`, -leadHours), 0);
  return { time: formatTime(wallClock), count: Math.abs(getEpochDay(wallClock)) };
}

/** The editor of a single date has no lead times, which then compare as false. */
function getWarningKey(leadHours, [threshold, rsvpLeadDays, reminderLeadHours]) {
  if (threshold === 0) return 'noThreshold';
  if (leadHours >= rsvpLeadDays * HOURS_PER_DAY) return 'beforeOpening';
  return reminderLeadHours > 0 && reminderLeadHours <= leadHours ? 'beforeReminder' : null;
}

export function DecisionRow() {
  const { t } = useTranslation('shortfalls', { keyPrefix: 'editor' });
  const { field, fieldState } = useController({ name: 'decisionLeadHours' });
  const [startLocal, ...rules] = useWatch({
    name: ['startLocal', 'threshold', 'rsvpLeadDays', 'reminderLeadHours'],
  });
  const isOn = field.value > 0;
  const warningKey = isOn && getWarningKey(field.value, rules);

  return (
    <>
      <SwitchRow
        title={t('label')}
        subtitle={t('hint')}
        value={isOn}
        onChange={() => field.onChange(isOn ? 0 : DEFAULT_LEAD_HOURS)}
      />
      {isOn && (
        <StepperRow
          label={t('leadHours')}
          hint={t('time', subtractLeadTime(startLocal, field.value))}
          error={fieldState.error?.message}
          value={field.value}
          onChange={field.onChange}
          min={1}
          max={LIMITS.decisionLeadHours.maximum}
          editable
        />
      )}
      {warningKey && <Banner message={t(warningKey)} className="mb-4" />}
    </>
  );
}
