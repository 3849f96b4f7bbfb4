import { MINUTE_MS } from '@local-chess/domain';
import { useState } from 'react';
import { signInWords } from '../../constants/accountWords';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useResendCode } from '../../hooks/useSignIn';
import Banner from '../common/Banner';
import Button from '../common/Button';

const aMinuteFromNow = () => Date.now() + MINUTE_MS;

export default function ResendCode({ email }) {
  const [waitUntil, setWaitUntil] = useState(aMinuteFromNow);
  const secondsLeft = useSecondsUntil(waitUntil);
  const resend = useResendCode();
  return (
    <>
      <Banner tone="success" message={resend.isSuccess ? signInWords.resent : null} />
      <Banner tone="error" message={resend.error?.message} />
      <Button
        variant="text"
        label={secondsLeft > 0 ? signInWords.resendIn(secondsLeft) : signInWords.resend}
        disabled={secondsLeft > 0}
        busy={resend.isPending}
        onPress={() =>
          resend.mutate({ email }, { onSuccess: () => setWaitUntil(aMinuteFromNow()) })
        }
      />
    </>
  );
}
