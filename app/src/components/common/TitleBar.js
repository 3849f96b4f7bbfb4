import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { space } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

function BackButton({ onPress }) {
  const navigation = useNavigation();

  function leave() {
    if (navigation.canGoBack()) return navigation.goBack();
    // A screen opened from a link may have nothing beneath it.
    navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  }

  return <IconButton icon="arrow-back" label={commonWords.back} onPress={onPress ?? leave} />;
}

export default function TitleBar({ title, back, actions }) {
  return (
    <View style={[styles.bar, !back && styles.noBack]}>
      {back ? <BackButton onPress={typeof back === 'function' ? back : undefined} /> : null}
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            aria-level={1}
            variant={back ? 'bar' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
  },
  noBack: { paddingStart: space.lg },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
