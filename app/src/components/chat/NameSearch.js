import { LENGTHS } from '@local-chess/domain';
import { StyleSheet } from 'react-native';
import { inboxWords } from '../../constants/chatWords';
import { space } from '../../theme';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

export const SEARCH_PAUSE_MS = 250;

export default function NameSearch({ label, value, onChange }) {
  const clear = (
    <IconButton
      icon="close"
      size={20}
      label={inboxWords.clearSearch}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      hideLabel
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LENGTHS.query.max}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      right={value ? clear : null}
      style={styles.search}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
