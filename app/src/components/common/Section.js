import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

/** A card with a heading. `flush` lets Rows run from edge to edge. */
export default function Section({ title, icon, right, flush = false, children, ...rest }) {
  return (
    <Card flush={flush} {...rest}>
      {title ? (
        <View style={[styles.head, flush && styles.inset]}>
          {icon ? <Icon name={icon} tone="accent" /> : null}
          <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </AppText>
          {right}
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inset: { padding: space.lg, paddingBottom: space.xs },
  title: { flex: 1 },
});
