import { memo } from 'react';

import { VenueCard } from '../../location/components/VenueCard';

const VENUE_CARD_FIELDS = ['venueName', 'lat', 'lng', 'status', 'locationOpensAt', 'endsAt'];

/** Every live RSVP replaces `occurrence`, which would otherwise re-render the native map. */
export const MemoizedVenueCard = memo(VenueCard, (previous, next) =>
  VENUE_CARD_FIELDS.every((name) => previous.occurrence[name] === next.occurrence[name]),
);
