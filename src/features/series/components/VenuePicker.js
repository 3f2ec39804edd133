import { useState } from 'react';

import { useAdapters } from '../../../contexts/adapters';
import { buildRegion, hasPin } from '../../location/geometry';
import { PinEditor } from './PinEditor';
import { PlaceSearch } from './PlaceSearch';

const TOWN_SPAN_METERS = 6000;
const WORLD_REGION = { lat: 20, lng: 0, latSpan: 120, lngSpan: 120 };

/** The search for a venue, followed by the map on which the admin confirms its pin. */
export function VenuePicker({ groupId, venue, onSelect, onTextChange }) {
  const isMapAvailable = useAdapters().map.isAvailable();
  const [query, setQuery] = useState(hasPin(venue) ? '' : venue.name);
  const [pinDraft, setPinDraft] = useState(
    hasPin(venue) && isMapAvailable ? { name: venue.name, region: buildRegion(venue) } : null,
  );

  if (pinDraft) {
    return (
      <PinEditor
        initialName={pinDraft.name}
        region={pinDraft.region}
        onSelect={onSelect}
        onNameChange={onTextChange}
        onSearch={() => setPinDraft(null)}
      />
    );
  }

  function changeQuery(text) {
    setQuery(text);
    onTextChange(text);
  }

  const openMap = (name, center) =>
    setPinDraft({ name, region: center ? buildRegion(center, TOWN_SPAN_METERS) : WORLD_REGION });

  return (
    <PlaceSearch
      groupId={groupId}
      query={query}
      onQueryChange={changeQuery}
      onSelect={onSelect}
      onOpenMap={isMapAvailable ? openMap : null}
    />
  );
}
