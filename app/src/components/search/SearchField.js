import { LENGTHS } from '@local-chess/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { searchWords as words } from '../../constants/searchWords';
import { space, useTheme } from '../../theme';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

/** `inHeader` sets it under a title bar, with its label as the placeholder. */
export default function SearchField({ label, value, onChange, isBusy, inHeader, ...rest }) {
  const { colors } = useTheme();

  function trailing() {
    if (isBusy) {
      return (
        <ActivityIndicator aria-label={words.busy} color={colors.accent} style={styles.spinner} />
      );
    }
    if (!value) return null;
    return <IconButton icon="close" size={20} label={words.clear} onPress={() => onChange('')} />;
  }

  return (
    <TextField
      icon="search"
      label={label}
      value={value}
      onChangeText={onChange}
      maxLength={LENGTHS.query.max}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      right={trailing()}
      {...(inHeader && { hideLabel: true, placeholder: label, style: styles.inHeader })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  inHeader: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  spinner: { marginEnd: space.md },
});
