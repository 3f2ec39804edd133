import { useTranslation } from 'react-i18next';

import { Button, DateTile, ListCard, ListRow, SectionLabel, Switch } from '../../../components/ui';
import { formatMonth, getDayOfMonth } from '../../../lib/dates';
import {
  describeExceptionRow,
  describeOffer,
  describeOfferRow,
  selectSection,
  summarizeOtherDates,
} from '../plan-text';

function DateRow({ start: { localStartsAt }, tone, ...rowProps }) {
  const label = formatMonth(localStartsAt, 'short');
  return (
    <ListRow
      leading={<DateTile label={label} day={getDayOfMonth(localStartsAt)} tone={tone} />}
      {...rowProps}
    />
  );
}

/** `name` is a key under `series:review.sections`. */
function DateSection({ name, items, acceptedIds, onChange }) {
  const { t } = useTranslation('series');
  if (items.length === 0) return null;

  const offerIds = items.filter((item) => item.offer).map((item) => item.id);
  const areAllAccepted = offerIds.every((id) => acceptedIds.includes(id));
  const setAccepted = (ids, isAccepted) =>
    onChange([...acceptedIds.filter((id) => !ids.includes(id)), ...(isAccepted ? ids : [])]);

  function renderRow(item) {
    if (!item.offer) return <DateRow key={item.id} {...describeExceptionRow(item)} />;
    const isAccepted = acceptedIds.includes(item.id);
    return (
      <DateRow
        key={item.id}
        {...describeOfferRow(item, isAccepted)}
        badges={
          <Switch
            label={describeOffer(item)}
            value={isAccepted}
            onChange={(value) => setAccepted([item.id], value)}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionLabel
        trailing={
          offerIds.length > 1 && (
            <Button
              variant="link"
              className="-my-3 -mr-4"
              label={t(areAllAccepted ? 'review.keepAll' : `review.sections.${name}.acceptAll`)}
              onPress={() => setAccepted(offerIds, !areAllAccepted)}
            />
          )
        }
      >
        {t(`review.sections.${name}.title`)}
      </SectionLabel>
      <ListCard>{items.map(renderRow)}</ListCard>
    </>
  );
}

/** Every upcoming date of `plan`. `onChange` receives the ids whose offer is accepted. */
export function PlanSections({ plan, ...selectionProps }) {
  const { t } = useTranslation('series');
  const listed = [...selectSection(plan, 'updatable'), ...selectSection(plan, 'exceptions')];
  const cancellable = selectSection(plan, 'cancellable');
  const hasDateRows = listed.length + cancellable.length > 0;

  return (
    <>
      <DateSection
        name="updatable"
        items={plan.occurrences.filter((item) => listed.includes(item))}
        {...selectionProps}
      />
      <DateSection name="cancellable" items={cancellable} {...selectionProps} />
      <SectionLabel>{t(hasDateRows ? 'review.otherDates' : 'review.dates')}</SectionLabel>
      <ListCard>
        {summarizeOtherDates(plan).map(({ key, ...rowProps }) => (
          <ListRow key={key} {...rowProps} />
        ))}
        <ListRow
          icon="mail"
          title={t('review.notified', { count: plan.notifiedCount })}
          subtitle={plan.notifiedCount > 0 && t('review.notifiedHint')}
        />
      </ListCard>
    </>
  );
}
