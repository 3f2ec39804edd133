import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { NotFoundState } from '../../components/NotFoundState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScreenHeader } from '../../components/ui';
import { useMarkOccurrenceSeen } from '../groups/unseen-changes';
import { useOccurrence } from '../occurrences/api';
import { useClockPhase } from '../occurrences/timing';
import { useRefetchOnEvent } from '../teams/api';
import { OccurrenceActions } from './components/OccurrenceActions';
import { OccurrenceContent } from './components/OccurrenceContent';
import { OccurrenceSkeleton } from './components/OccurrenceSkeleton';
import { RosterFallback } from './components/RosterFallback';
import { useListedOccurrence } from './useListedOccurrence';

/** Refetches the occurrence at `rsvpOpensAt`, `startsAt` and `endsAt`. */
function useRefetchOnPhaseChange({ data, refetch }) {
  const clockPhase = useClockPhase(data ?? {});
  const phase = data ? clockPhase : null;
  const previousPhaseRef = useRef(phase);

  useEffect(() => {
    if (phase && previousPhaseRef.current && phase !== previousPhaseRef.current) refetch();
    previousPhaseRef.current = phase;
  }, [phase, refetch]);
}

export function OccurrenceScreen() {
  const { t } = useTranslation('occurrences');
  const { occurrenceId } = useLocalSearchParams();
  const detailQuery = useOccurrence(occurrenceId);
  const query = { ...detailQuery, ...useListedOccurrence(occurrenceId, detailQuery) };
  useRefetchWhileVisible(query);
  useRefetchOnPhaseChange(query);
  useRefetchOnEvent('lineup.changed', occurrenceId, query.refetch);
  useMarkOccurrenceSeen(query.data);

  const isAvailable = query.data !== undefined && query.error?.status !== 404;
  const actions = isAvailable && <OccurrenceActions key={occurrenceId} occurrence={query.data} />;

  return (
    <Screen header={<ScreenHeader actions={actions} />}>
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <QueryContent
        query={query}
        className="px-4"
        skeleton={<OccurrenceSkeleton />}
        notFound={<NotFoundState title={t('notFound.title')} message={t('notFound.message')} />}
      >
        {(occurrence) => (
          <OccurrenceContent
            key={occurrenceId}
            occurrence={occurrence}
            rosterFallback={<RosterFallback query={query} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
