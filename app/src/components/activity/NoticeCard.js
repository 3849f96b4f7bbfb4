import { StyleSheet, View } from 'react-native';
import { activityWords as words } from '../../constants/activityWords';
import { radius, space, tonePair, useTheme } from '../../theme';
import { formatAge } from '../../utils/eventTime';
import { describeNotice } from '../../utils/notices';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

export default function NoticeCard({ notice, isNew, onPress }) {
  const { colors } = useTheme();
  const { icon, tone, headline, when, move, quote } = describeNotice(notice);
  const { ground, ink } = tonePair(colors, tone);
  return (
    <Card onPress={onPress} style={[styles.card, isNew && { backgroundColor: colors.unread }]}>
      <View style={[styles.disc, { backgroundColor: ground }]}>
        <Icon name={icon} size={22} color={ink} />
      </View>
      <View style={styles.words}>
        <AppText variant={isNew ? 'strong' : 'label'}>{headline}</AppText>
        {when ? <AppText variant="smallStrong">{when}</AppText> : null}
        {move ? (
          <View>
            <AppText variant="small" tone="muted">
              {words.was}{' '}
              <AppText variant="small" tone="muted" style={styles.struck}>
                {move.was}
              </AppText>
            </AppText>
            <AppText variant="smallStrong">
              {words.now} {move.now}
            </AppText>
          </View>
        ) : null}
        {quote ? <AppText variant="small">{quote}</AppText> : null}
        <AppText variant="caption" tone="muted">
          {isNew ? (
            <AppText variant="captionStrong" tone="primary">
              {words.unread}
              {' · '}
            </AppText>
          ) : null}
          {formatAge(notice.createdAt)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.md },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1, gap: space.xs },
  struck: { textDecorationLine: 'line-through' },
});
