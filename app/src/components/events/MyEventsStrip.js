import { MY_EVENT_LISTS } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { eventWords } from '../../constants/eventWords';
import { loadedEvents, useMyEvents } from '../../hooks/useMyEvents';
import { radius, space, useTheme } from '../../theme';
import AppText from '../common/AppText';
import Section from '../common/Section';

const words = eventWords.myEvents;

function ListCount({ list }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const query = useMyEvents(list);
  const count = query.data
    ? words.count(loadedEvents(query).length, query.hasNextPage)
    : words.unknownCount;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MyEvents', { list })}
      style={({ pressed }) => [
        styles.count,
        { backgroundColor: pressed ? colors.primaryTint : colors.fill },
      ]}
    >
      <AppText variant="bar" tone="primary">
        {count}
      </AppText>
      <AppText variant="caption" tone="muted">
        {words.tabs[list]}
      </AppText>
    </Pressable>
  );
}

export default function MyEventsStrip() {
  return (
    <Section icon="calendar-outline" title={words.title}>
      <View style={styles.strip}>
        {MY_EVENT_LISTS.map((list) => (
          <ListCount key={list} list={list} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.sm },
  count: { flex: 1, alignItems: 'center', padding: space.sm, borderRadius: radius.field },
});
