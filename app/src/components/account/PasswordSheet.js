import { zodResolver } from '@hookform/resolvers/zod';
import { codeSignIn, newPassword } from '@local-chess/domain';
import { useForm } from 'react-hook-form';
import { settingsWords, signInWords } from '../../constants/accountWords';
import { usePasswordChange } from '../../hooks/usePasswordChange';
import { useCodeDestination } from '../../hooks/useSignIn';
import { useSubmit } from '../../hooks/useSubmit';
import { toast } from '../../stores/overlays';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import CodeEntry from './CodeEntry';
import NewPasswordField from './NewPasswordField';
import ResendCode from './ResendCode';

const passwordAndCode = newPassword.extend({ code: codeSignIn.shape.code });

export default function PasswordSheet({ title, email, onClose }) {
  const { save, needsCode } = usePasswordChange();
  const destination = useCodeDestination(email);
  const form = useForm({
    resolver: zodResolver(needsCode ? passwordAndCode : newPassword),
    defaultValues: { password: '', code: '' },
  });
  const { submit, problem, isBusy } = useSubmit(form, async (values) => {
    if (!(await save(values))) return;
    onClose();
    toast(signInWords.passwordSaved);
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={settingsWords.savePassword} busy={isBusy} onPress={submit} />}
    >
      <NewPasswordField control={form.control} onSubmitEditing={submit} />
      {needsCode ? (
        <>
          <Banner title={settingsWords.confirmFirst} message={destination} />
          <CodeEntry control={form.control} onSubmitEditing={submit} />
          <ResendCode email={email} />
        </>
      ) : null}
      <Banner tone="error" message={problem} />
    </Sheet>
  );
}
