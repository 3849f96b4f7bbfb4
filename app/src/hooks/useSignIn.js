import { useMutation } from '@tanstack/react-query';
import { settingsWords, signInWords } from '../constants/accountWords';
import * as signIn from '../services/auth/signIn';
import { signOut } from '../services/auth/session';
import { confirm, toast } from '../stores/overlays';
import { useConfig } from './useConfig';

async function resetPassword(values) {
  const wasSaved = await signIn.resetPassword(values);
  toast(wasSaved ? signInWords.passwordSaved : signInWords.passwordNotSaved);
}

const WAYS_IN = { ...signIn, resetPassword };

/** Plain async functions, not mutations: the mutation cache would keep passwords in memory. */
export const useSignIn = () => WAYS_IN;

export const useResendCode = () => useMutation({ mutationFn: signIn.requestCode });

/** The sentence that says where this server delivers codes. */
export function useCodeDestination(email) {
  const { data: config } = useConfig();
  return signInWords.codeWent[config?.codeDelivery ?? 'unknown'](email);
}

/** Asks first, since signing out clears what the device has saved. */
export function useSignOut() {
  const { mutate, isPending } = useMutation({ mutationFn: signOut });
  async function askAndSignOut() {
    const agreed = await confirm({
      title: settingsWords.signOutTitle,
      message: settingsWords.signOutMessage,
      confirmLabel: settingsWords.signOut,
      destructive: true,
    });
    if (agreed) mutate();
  }
  return { askAndSignOut, isPending };
}
