import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { moderationWords as words } from '../../constants/moderationWords';
import { space } from '../../theme';
import { formatAge } from '../../utils/eventTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';

/** One thing to decide. `opens` is the route that shows it, and the children are its buttons. */
export default function QueueCard({ tag, date, title, lines, opens, children }) {
  const navigation = useNavigation();
  return (
    <Card role="article" aria-label={title}>
      <View style={styles.wrap}>
        <Pill tone="primary" label={tag} />
        <AppText variant="caption" tone="muted" style={styles.grow}>
          {date ? formatAge(date) : null}
        </AppText>
        {opens ? (
          <Button
            compact
            variant="text"
            label={words.open}
            accessibilityHint={title}
            onPress={() => navigation.navigate(...opens)}
          />
        ) : null}
      </View>
      <View style={styles.words}>
        <AppText selectable variant="strong">
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText selectable key={index} variant="small" tone="muted">
            {line}
          </AppText>
        ))}
      </View>
      {children ? <View style={styles.wrap}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { gap: space.xs },
  grow: { flex: 1 },
});
