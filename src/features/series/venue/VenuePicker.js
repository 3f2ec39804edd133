import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner, ListCard, SearchField, SectionLabel, SkeletonCard } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { buildRegion, hasPin } from '../../location/geometry';
import { LIMITS } from '../schemas';
import { usePlaceSearch } from './api';
import { NearestTownRow } from './NearestTownRow';
import { parsePosition } from './parse-position';
import { PinEditor } from './PinEditor';
import { PlaceResults } from './PlaceResults';

const TOWN_SPAN_METERS = 6000;
const WORLD_REGION = { lat: 20, lng: 0, latSpan: 120, lngSpan: 120 };
const MAX_QUERY_LENGTH = 2000;

const truncateName = (text) => text.trim().slice(0, LIMITS.venueName.maxLength);

function buildStartRegion({ pin, town }, mapCenter) {
  if (pin) return buildRegion(pin);
  const center = town ?? mapCenter;
  return center ? buildRegion(center, TOWN_SPAN_METERS) : WORLD_REGION;
}

function PastedPosition({ pin, onSelect }) {
  const { t } = useTranslation('series', { keyPrefix: 'venue' });
  if (!pin) return <Banner message={t('linkWithoutPosition')} />;
  return (
    <>
      <SectionLabel>{t('pastedPosition')}</SectionLabel>
      <ListCard>
        <NearestTownRow point={pin} icon="map-pin" onPress={onSelect} />
      </ListCard>
    </>
  );
}

/** The search for a venue, followed by the map on which the admin places its pin. */
export function VenuePicker({ groupId, venue, onSelect, onTextChange }) {
  const { t } = useTranslation('series', { keyPrefix: 'venue' });
  const isMapAvailable = useAdapters().map.isAvailable();
  const [query, setQuery] = useState(hasPin(venue) ? '' : venue.name);
  // `{ name, pin }` for a known position, `{ name, town }` or `{ name }` for one to be placed.
  const [pinDraft, setPinDraft] = useState(
    hasPin(venue) ? { name: venue.name, pin: venue, isCurrentVenue: true } : null,
  );
  const position = parsePosition(query);
  const typedName = position ? '' : truncateName(query);
  const search = usePlaceSearch(groupId, typedName);

  function selectVenue(name, pin) {
    // The address and the arrival notes of the current venue would be wrong for another one.
    const isSameVenue = name === venue.name || pinDraft?.isCurrentVenue;
    const { address, arrivalNotes } = isSameVenue ? venue : { address: '', arrivalNotes: '' };
    onSelect({ name, address, arrivalNotes, lat: pin?.lat ?? null, lng: pin?.lng ?? null });
  }

  function changeQuery(text) {
    setQuery(text);
    onTextChange(text);
  }

  if (pinDraft) {
    // The results of an earlier query would start the map in the wrong town.
    const isStartUnknown = !pinDraft.pin && !pinDraft.town;
    if (isStartUnknown && (search.isPending || search.isPlaceholderData)) return <SkeletonCard />;
    return (
      <PinEditor
        initialName={pinDraft.name}
        initialRegion={buildStartRegion(pinDraft, search.data?.mapCenter)}
        isRegionOnVenue={Boolean(pinDraft.pin)}
        onSelect={selectVenue}
        onNameChange={onTextChange}
        onSearch={() => setPinDraft(null)}
      />
    );
  }

  return (
    <>
      <SearchField
        value={query}
        onChangeText={changeQuery}
        placeholder={t('search')}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="words"
        autoFocus
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
        {position ? (
          <PastedPosition
            pin={position.pin}
            onSelect={() =>
              setPinDraft({ name: truncateName(position.name) || venue.name, pin: position.pin })
            }
          />
        ) : (
          <PlaceResults
            name={typedName}
            search={search}
            onSelectVenue={onSelect}
            onSelectName={() => selectVenue(typedName, null)}
            onOpenMap={isMapAvailable ? (name, town) => setPinDraft({ name, town }) : null}
          />
        )}
      </ScrollView>
    </>
  );
}
