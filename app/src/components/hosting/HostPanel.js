import { isOpenState, stateNow } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { noteWords } from '../../constants/eventWords';
import { panelWords as words } from '../../constants/hostingWords';
import { useHostingObstacle, useHostNote } from '../../hooks/useHosting';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Section from '../common/Section';
import NoteSheet from '../events/NoteSheet';
import CancelSheet from './CancelSheet';
import SeriesNotice from './SeriesNotice';

const Action = (props) => <Button compact variant="tinted" style={styles.action} {...props} />;

/** What a host can do with their event. */
export default function HostPanel({ event }) {
  const navigation = useNavigation();
  const now = useNow();
  const obstacle = useHostingObstacle();
  const note = useHostNote(event.id);
  const [sheet, setSheet] = useState(null);
  const state = stateNow(event, now);
  const isOpen = isOpenState(state);
  // A copy lands a week later, where a running series already has a date.
  const canCopy = event.type === 'meetup' && !event.series?.laterCount;
  const isHeldBack = Boolean(obstacle);
  const closeSheet = () => setSheet(null);

  if (!isOpen && !canCopy) return null;
  return (
    <Section title={words.heading} icon="megaphone-outline">
      <Banner tone="warning" message={words[obstacle]} />
      <View style={styles.actions}>
        {isOpen ? (
          <>
            <Action
              icon="create-outline"
              label={words.edit}
              disabled={isHeldBack}
              onPress={() => navigation.navigate('EditMeetup', { id: event.id })}
            />
            <Action
              icon="chatbox-outline"
              label={event.hostNote ? words.editNote : words.addNote}
              disabled={isHeldBack}
              onPress={() => setSheet('note')}
            />
          </>
        ) : null}
        {canCopy ? (
          <Action
            icon="copy-outline"
            label={words.postAgain}
            disabled={isHeldBack}
            onPress={() => navigation.push('PostMeetup', { copyOf: event.id })}
          />
        ) : null}
        {isOpen ? (
          <Action
            icon="close-circle-outline"
            variant="dangerOutline"
            label={words.cancel}
            disabled={obstacle === 'offline'}
            onPress={() => setSheet('cancel')}
          />
        ) : null}
      </View>
      {event.series && state !== 'cancelled' ? (
        <SeriesNotice event={event} now={now} disabled={isHeldBack} />
      ) : null}
      {sheet === 'note' ? (
        <NoteSheet
          words={noteWords.fromHost}
          note={event.hostNote}
          onSave={note.mutateAsync}
          onClose={closeSheet}
        />
      ) : null}
      <CancelSheet event={event} visible={sheet === 'cancel'} onClose={closeSheet} />
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexBasis: '45%' },
});
