import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// Under any other presentation a covered screen loses its layout, which Back must then redo.
export const coveringOptions = { presentation: 'transparentModal' };

function HiddenWhenCovered({ children }) {
  return <View style={[styles.fill, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/** A screen hides itself when covered. This does the same for a navigator, with its bar. */
export const coveredLayout = ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>;

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { contentVisibility: 'hidden' } });
