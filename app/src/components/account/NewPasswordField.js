import { signInWords } from '../../constants/accountWords';
import FormField from '../common/FormField';

export default function NewPasswordField({ control, ...rest }) {
  return (
    <FormField
      control={control}
      name="password"
      label={signInWords.newPassword}
      hint={signInWords.passwordHint}
      icon="lock-closed-outline"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      enterKeyHint="done"
      {...rest}
    />
  );
}
