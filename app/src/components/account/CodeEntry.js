import { StyleSheet } from 'react-native';
import { signInWords } from '../../constants/accountWords';
import { scalable } from '../../theme';
import FormField from '../common/FormField';

export default function CodeEntry({ control, ...rest }) {
  return (
    <FormField
      control={control}
      name="code"
      label={signInWords.code}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      inputStyle={styles.digits}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  digits: { ...scalable({ fontSize: 20 }), letterSpacing: 8, textAlign: 'center' },
});
