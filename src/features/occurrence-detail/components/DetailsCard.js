import { ListCard } from '../../../components/ui';
import { VenueRow } from '../../location/components/VenueRow';

/** `ListCard` draws a divider for each child, so the condition of an optional row belongs here. */
export function DetailsCard({ occurrence }) {
  return (
    <ListCard>
      <VenueRow occurrence={occurrence} />
    </ListCard>
  );
}
