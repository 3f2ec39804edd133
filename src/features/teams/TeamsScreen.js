import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { showErrorToast } from '../../components/show-error-toast';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { formatShortDate } from '../../lib/dates';
import { joinParts } from '../occurrences/occurrence-text';
import { useLineup } from './api';
import { LineupEditor } from './components/LineupEditor';
import { LineupViewer } from './components/LineupViewer';
import { TeamsSkeleton } from './components/TeamsSkeleton';
import { formatLineupMessage } from './team-text';

export function TeamsScreen() {
  const { t } = useTranslation('teams');
  const { occurrenceId } = useLocalSearchParams();
  const { sharing } = useAdapters();
  const query = useLineup(occurrenceId);
  useRefetchWhileVisible(query);
  const lineup = query.error?.status === 404 ? undefined : query.data;
  const shareLineup = () => sharing.shareText(formatLineupMessage(lineup)).catch(showErrorToast);

  const header = (
    <ScreenHeader
      overline={lineup && joinParts([lineup.title, formatShortDate(lineup.localStartsAt)])}
      title={t('title')}
      actions={
        lineup?.teams.length > 0 && (
          <IconButton icon="share" label={t('share.label')} onPress={shareLineup} />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <OfflineBanner query={query} className="mx-4 mb-3" />
      <QueryContent query={query} skeleton={<TeamsSkeleton />} className="px-4">
        {() =>
          lineup.canEdit ? (
            <LineupEditor lineup={lineup} onShare={shareLineup} onRefresh={query.refetch} />
          ) : (
            <LineupViewer lineup={lineup} onRefresh={query.refetch} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
