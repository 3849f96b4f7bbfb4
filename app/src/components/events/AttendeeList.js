import { isOpenState, stateNow } from '@local-chess/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Pill from '../common/Pill';
import Section from '../common/Section';
import RemoveAttendeeButton from '../hosting/RemoveAttendeeButton';
import FriendButton from '../players/FriendButton';
import PlayerRow from '../players/PlayerRow';
import SkillSpread from './SkillSpread';

const words = eventWords.attendees;
const FOLDED_ROWS = 8;

function Attendee({ player, right }) {
  const { bringsSet, bringsClock, note } = player;
  return (
    <View role="listitem">
      <PlayerRow player={player} right={right} />
      {bringsSet || bringsClock || note ? (
        <View style={styles.extras}>
          {bringsSet ? <Pill icon="grid-outline" label={words.set} /> : null}
          {bringsClock ? <Pill icon="timer-outline" label={words.clock} /> : null}
          {note ? (
            <AppText variant="small" style={styles.note}>
              {words.note(note)}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

export default function AttendeeList({ event }) {
  const [isUnfolded, setUnfolded] = useState(false);
  const state = stateNow(event, useNow());
  const { attendees, goingCount } = event;
  const shown = isUnfolded ? attendees : attendees.slice(0, FOLDED_ROWS);
  // Private RSVPs and blocked players are counted, never named.
  const unlisted = goingCount - attendees.length;

  function actionFor(player) {
    if (player.relationship === 'self') return null;
    if (state === 'ended') return <FriendButton player={player} />;
    return event.isHost && isOpenState(state) ? (
      <RemoveAttendeeButton event={event} player={player} />
    ) : null;
  }

  return (
    <Section flush icon="people-outline" title={words.title}>
      <SkillSpread spread={event.skillSpread} style={styles.inset} />
      <View role="list" aria-label={words.title} style={shown.length > 0 && styles.inset}>
        {shown.map((player) => (
          <Attendee key={player.id} player={player} right={actionFor(player)} />
        ))}
      </View>
      {shown.length < attendees.length ? (
        <Button
          variant="text"
          label={words.showAll(attendees.length)}
          onPress={() => setUnfolded(true)}
        />
      ) : null}
      {goingCount === 0 || unlisted > 0 ? (
        <AppText variant="small" tone="muted" style={styles.inset}>
          {goingCount === 0 ? words.none : words.unlisted(unlisted)}
        </AppText>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingBottom: space.md },
  extras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    // Under the name, clear of the avatar.
    paddingLeft: 62,
    paddingBottom: space.sm,
  },
  note: { width: '100%' },
});
