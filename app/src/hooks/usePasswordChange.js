import { useState } from 'react';
import { savePassword } from '../services/account';
import { confirmWithCode, requestCode } from '../services/auth/signIn';
import { useMe } from './useAccount';

/** `save` says whether it is done. If the last code is too old, it asks for one and `needsCode`. */
export function usePasswordChange() {
  const { data: me, refetch } = useMe();
  const [needsCode, setNeedsCode] = useState(false);

  async function save({ password, code }) {
    if (needsCode) {
      await confirmWithCode({ email: me.email, code });
      setNeedsCode(false);
    }
    try {
      await savePassword(password);
    } catch (error) {
      if (error.code !== 'forbidden') throw error;
      await requestCode({ email: me.email });
      setNeedsCode(true);
      return false;
    }
    refetch();
    return true;
  }

  return { save, needsCode };
}
