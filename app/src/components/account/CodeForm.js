import { zodResolver } from '@hookform/resolvers/zod';
import { codeSignIn, newPassword } from '@local-chess/domain';
import { useForm } from 'react-hook-form';
import { signInWords } from '../../constants/accountWords';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCodeDestination, useSignIn } from '../../hooks/useSignIn';
import { useSubmit } from '../../hooks/useSubmit';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import CodeEntry from './CodeEntry';
import NewPasswordField from './NewPasswordField';
import ResendCode from './ResendCode';

const codeOnly = codeSignIn.pick({ code: true });
const codeAndPassword = codeOnly.extend(newPassword.shape);

export default function CodeForm({ email, isReset, onBack }) {
  const { signInWithCode, resetPassword } = useSignIn();
  const destination = useCodeDestination(email);
  useAndroidBack(onBack);
  const form = useForm({
    resolver: zodResolver(isReset ? codeAndPassword : codeOnly),
    defaultValues: { code: '', password: '' },
  });
  const { submit, problem, isBusy } = useSubmit(form, (values) =>
    (isReset ? resetPassword : signInWithCode)({ email, ...values }),
  );

  return (
    <>
      <AppText center role="heading" aria-level={2} variant="heading">
        {isReset ? signInWords.resetTitle : signInWords.codeTitle}
      </AppText>
      <AppText center tone="muted">
        {destination}
      </AppText>
      <CodeEntry
        control={form.control}
        onSubmitEditing={isReset ? () => form.setFocus('password') : submit}
      />
      {isReset ? <NewPasswordField control={form.control} onSubmitEditing={submit} /> : null}
      <Banner tone="error" message={problem} />
      <Button
        label={isReset ? signInWords.saveAndSignIn : signInWords.signIn}
        busy={isBusy}
        onPress={submit}
      />
      <ResendCode email={email} />
      <Button variant="text" label={signInWords.otherAddress} onPress={onBack} />
    </>
  );
}
