import { View } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { useSubmitRsvp } from '../api';
import { formatRosterSummary } from '../occurrence-text';
import { computeMaxGuests } from '../rsvp-rules';
import { useCanRsvp } from '../timing';
import { AnswerControl } from './AnswerControl';
import { AttendeeStack } from './AttendeeStack';
import { GuestStepper } from './GuestStepper';
import { RosterLabel } from './RosterLabel';
import { RosterProgress } from './RosterProgress';
import { RsvpNoteButton } from './RsvpNoteButton';

/** The count, and everything that the user can say about their own attendance. */
export function RsvpCard({ occurrence, attendees }) {
  const submitRsvp = useSubmitRsvp();
  const canRsvp = useCanRsvp(occurrence);
  const { id, myRsvp } = occurrence;
  const updateRsvp = (fields) => submitRsvp(id, { answer: myRsvp.answer, ...fields });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <RosterLabel occurrence={occurrence} variant="title" />
          <Text variant="caption" tone="secondary" className="shrink">
            {formatRosterSummary(occurrence)}
          </Text>
        </View>
        <AttendeeStack attendees={attendees} />
      </View>
      <RosterProgress occurrence={occurrence} />
      <AnswerControl occurrence={occurrence} size="large" />
      {canRsvp && myRsvp && (
        <View className="-mb-2 -mt-1">
          {myRsvp.answer === 'in' && (
            <GuestStepper
              value={myRsvp.guests}
              max={computeMaxGuests(occurrence, myRsvp)}
              onChange={(guests) => updateRsvp({ guests })}
            />
          )}
          <RsvpNoteButton note={myRsvp.note} onChange={(note) => updateRsvp({ note })} />
        </View>
      )}
    </Card>
  );
}
