import { View } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { AnswerControl } from '../../occurrences/components/AnswerControl';
import { AttendeeStack } from '../../occurrences/components/AttendeeStack';
import { RosterLabel } from '../../occurrences/components/RosterLabel';
import { RosterProgress } from '../../occurrences/components/RosterProgress';
import { formatRosterCaption } from '../../occurrences/occurrence-text';
import { canChangeGuests, computeMaxGuests } from '../../occurrences/rsvp-rules';
import { useSubmitRsvp } from '../../occurrences/useSubmitRsvp';
import { GuestStepper } from './GuestStepper';
import { RsvpNoteButton } from './RsvpNoteButton';

/** The roster count, and the controls for the user's answer, guests and note. */
export function RsvpCard({ occurrence, attendees }) {
  const submitRsvp = useSubmitRsvp(occurrence);
  const { canRsvp, myRsvp } = occurrence;
  const updateRsvp = (fields) => submitRsvp({ answer: myRsvp.answer, ...fields });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <RosterLabel occurrence={occurrence} variant="title" />
          <Text variant="caption" tone="secondary" className="shrink">
            {formatRosterCaption(occurrence)}
          </Text>
        </View>
        <AttendeeStack attendees={attendees} />
      </View>
      <RosterProgress occurrence={occurrence} />
      <AnswerControl occurrence={occurrence} size="large" />
      {canRsvp && myRsvp && (
        <View className="-mb-2 -mt-1">
          {myRsvp.answer === 'in' && canChangeGuests(occurrence, myRsvp) && (
            <GuestStepper
              value={myRsvp.guests}
              max={computeMaxGuests(occurrence, myRsvp)}
              guestLimit={occurrence.guestLimit}
              onChange={(guests) => updateRsvp({ guests })}
            />
          )}
          <RsvpNoteButton note={myRsvp.note} onChange={(note) => updateRsvp({ note })} />
        </View>
      )}
    </Card>
  );
}
