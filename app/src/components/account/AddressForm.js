import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequest, passwordSignIn } from '@local-chess/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { signInWords } from '../../constants/accountWords';
import { useSignIn } from '../../hooks/useSignIn';
import { useSubmit } from '../../hooks/useSubmit';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';

/** `code` and `reset` both ask for a code; `password` signs in at once. */
const MODES = {
  code: { schema: codeRequest, action: signInWords.sendCode },
  reset: { schema: codeRequest, action: signInWords.sendCode, intro: signInWords.resetIntro },
  password: { schema: passwordSignIn, action: signInWords.signIn },
};

export default function AddressForm({ initialEmail, onCodeSent }) {
  const { requestCode, signInWithPassword } = useSignIn();
  const [mode, setMode] = useState('code');
  const { schema, action, intro } = MODES[mode];
  const hasPassword = mode === 'password';
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { submit, problem, isBusy } = useSubmit(form, async (values) => {
    if (hasPassword) return signInWithPassword(values);
    await requestCode(values);
    onCodeSent({ email: values.email, isReset: mode === 'reset' });
  });

  function switchTo(next) {
    form.clearErrors();
    setMode(next);
  }

  return (
    <>
      <Banner message={intro} />
      <FormField
        control={form.control}
        name="email"
        label={signInWords.email}
        hint={signInWords.emailHint}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        enterKeyHint={hasPassword ? 'next' : 'send'}
        onSubmitEditing={hasPassword ? () => form.setFocus('password') : submit}
      />
      {hasPassword ? (
        <FormField
          control={form.control}
          name="password"
          label={signInWords.password}
          icon="lock-closed-outline"
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      ) : null}
      <Banner tone="error" message={problem} />
      <Button label={action} busy={isBusy} onPress={submit} />
      {hasPassword ? (
        <>
          <Button variant="outline" label={signInWords.useCode} onPress={() => switchTo('code')} />
          <Button variant="text" label={signInWords.forgot} onPress={() => switchTo('reset')} />
        </>
      ) : (
        <Button
          variant="outline"
          label={signInWords.usePassword}
          onPress={() => switchTo('password')}
        />
      )}
      {mode === 'code' ? (
        <AppText center variant="small" tone="muted">
          {signInWords.newHere}
        </AppText>
      ) : null}
    </>
  );
}
