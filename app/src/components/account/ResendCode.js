import { signInWords } from '../../constants/accountWords';
import { useCountdown } from '../../hooks/useCountdown';
import { useResendCode } from '../../hooks/useSignIn';
import Banner from '../common/Banner';
import Button from '../common/Button';

const WAIT_SECONDS = 60;

export default function ResendCode({ email }) {
  const [secondsLeft, restart] = useCountdown(WAIT_SECONDS);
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
        onPress={() => resend.mutate({ email }, { onSuccess: restart })}
      />
    </>
  );
}
