import { ListCard } from '../../../components/ui';
import { PriceRow } from '../../costs/components/PriceRow';
import { hasPrice } from '../../costs/cost-text';
import { VenueRow } from '../../location/components/VenueRow';
import { hasPendingDecision } from '../../occurrences/shortfall';
import { TeamRow } from '../../teams/components/TeamRow';
import { DecisionRow } from './DecisionRow';
import { OwnAttendanceRow } from './OwnAttendanceRow';

/** `ListCard` draws a divider for each child, so the condition of an optional row belongs here. */
export function DetailsCard({ occurrence }) {
  return (
    <ListCard>
      {hasPendingDecision(occurrence) && <DecisionRow occurrence={occurrence} />}
      <VenueRow occurrence={occurrence} />
      {occurrence.myAttendance && <OwnAttendanceRow occurrence={occurrence} />}
      {hasPrice(occurrence) && <PriceRow occurrence={occurrence} />}
      {occurrence.lineup && occurrence.status !== 'cancelled' && (
        <TeamRow occurrence={occurrence} />
      )}
    </ListCard>
  );
}
