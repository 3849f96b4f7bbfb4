import { StyleSheet, View } from 'react-native';
import { eventWords } from '../../constants/eventWords';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';

/** The first few players going, beside the friends among them or else the count. */
export default function AttendeeFaces({ event }) {
  if (event.goingCount === 0) return null;
  const hasFriends = event.friendsGoing.length > 0;
  return (
    <View style={styles.row}>
      {event.attendeePreview.map(({ id, displayName }, index) => (
        <Avatar key={id} ring size={32} name={displayName} style={index > 0 && styles.tucked} />
      ))}
      <AppText
        variant={hasFriends ? 'smallStrong' : 'small'}
        tone={hasFriends ? 'primary' : 'muted'}
        style={styles.words}
      >
        {hasFriends
          ? eventWords.card.friendsGoing(event.friendsGoing)
          : eventWords.card.going(event)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tucked: { marginLeft: -space.sm },
  words: { flex: 1, marginLeft: space.sm },
});
