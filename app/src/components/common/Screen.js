import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';
import TitleBar from './TitleBar';
import { useArrival } from './useArrival';

/**
 * The frame of every route. `back` is true or a handler. With `scroll` the children are padded
 * and spaced in a ScrollView; without it they fill the screen. `header` stays under the title and
 * `footer` above the keyboard.
 */
export default function Screen({
  title,
  back,
  actions,
  header,
  scroll = false,
  scrollRef,
  refreshControl,
  footer,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const arrival = useArrival(title);
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isAboveTabs ? 0 : insets.bottom;
  const hasBar = Boolean(title || back || actions);
  const chrome = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View {...arrival} style={[styles.frame, arrival?.style]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[
          styles.fill,
          { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={[hasBar && [styles.top, chrome], { paddingTop: insets.top }]}>
          {hasBar ? <TitleBar title={title} back={back} actions={actions} /> : null}
          {header}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: space.xxl + (footer ? 0 : bottom) },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, !footer && { paddingBottom: bottom }, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? (
          <View style={[styles.footer, chrome, { paddingBottom: space.md + bottom }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame takes the focus only as a starting point, so it shows no ring.
  frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  fill: { flex: 1 },
  top: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
