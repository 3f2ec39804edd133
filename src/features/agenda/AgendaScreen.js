import { addDays } from 'date-fns/addDays';
import { isBefore } from 'date-fns/isBefore';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { getPageItems } from '../../api/paging';
import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { ChipGroup, Screen, ScreenHeader } from '../../components/ui';
import { FILTERS } from './agenda-items';
import { useAgenda } from './api';
import { AgendaList } from './components/AgendaList';
import { AgendaSkeleton } from './components/AgendaSkeleton';

const MAX_RSVP_LEAD_DAYS = inputLimits.NewSeriesInput.rsvpLeadDays.maximum;

/** Loads every page that can hold an open occurrence, so that the filters' counts are complete. */
function useLoadAnswerablePages(query, occurrences) {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const lastStartsAt = occurrences.at(-1)?.startsAt;

  useEffect(() => {
    const isWithinLeadTime = isBefore(lastStartsAt, addDays(Date.now(), MAX_RSVP_LEAD_DAYS));
    if (hasNextPage && isWithinLeadTime && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isError, isFetching, lastStartsAt]);
}

export function AgendaScreen() {
  const { t } = useTranslation('agenda');
  const [filterName, setFilterName] = useState('all');
  const query = useAgenda();
  // Offline, a cached occurrence may have completed.
  const occurrences = useMemo(
    () => getPageItems(query.data).filter(({ status }) => status !== 'completed'),
    [query.data],
  );
  useRefetchWhileVisible(query);
  useLoadAnswerablePages(query, occurrences);

  const hasDates = occurrences.some(FILTERS.all);
  const filterOptions = Object.entries(FILTERS).map(([name, matchesFilter]) => ({
    value: name,
    label: t(`filters.${name}`, { count: occurrences.filter(matchesFilter).length }),
  }));

  return (
    <Screen header={<ScreenHeader overline={t('overline')} title={t('title')} showBack={false} />}>
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <QueryContent query={query} className="px-4" skeleton={<AgendaSkeleton />}>
        {() => (
          <>
            {hasDates && (
              <ChipGroup
                label={t('filters.label')}
                options={filterOptions}
                value={filterName}
                onChange={setFilterName}
                className="px-4 pb-2"
              />
            )}
            <AgendaList
              key={filterName}
              query={query}
              occurrences={occurrences}
              filterName={hasDates ? filterName : 'all'}
              onClearFilter={() => setFilterName('all')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
