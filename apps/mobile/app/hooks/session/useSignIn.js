import { SIGN_IN_CODE_LENGTH } from '@mizalla/rules/constants';
import { parseEmail, parseSignInCode } from '@mizalla/rules/sign-in-fields';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorText } from '../../content';
import { requestSignInCode } from '../../services/accountService';
import { signIn } from '../../store/sessionThunks';
import { useServices } from '../useServices';
import { useSession } from '../useStoreValues';

const RESEND_INTERVAL_SECONDS = 60;

// Counts down to a deadline, because timers pause while the user is in the mail app.
function useCountdown() {
  const { clock } = useServices();
  const [{ deadline, now }, setTimes] = useState({ deadline: 0, now: 0 });

  useEffect(() => {
    if (now >= deadline) return undefined;
    const timer = setTimeout(() => setTimes({ deadline, now: clock.now() }), 1000);
    return () => clearTimeout(timer);
  }, [clock, deadline, now]);

  function startCountdown(seconds) {
    const startTime = clock.now();
    setTimes({ deadline: startTime + seconds * 1000, now: startTime });
  }

  return { secondsLeft: Math.max(0, Math.ceil((deadline - now) / 1000)), startCountdown };
}

export function useSignIn() {
  const dispatch = useDispatch();
  const { http } = useServices();
  const { expiredEmail } = useSession();
  const { secondsLeft, startCountdown } = useCountdown();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [recipient, setRecipient] = useState(null);
  const [code, setCode] = useState('');
  const [codeInputKey, setCodeInputKey] = useState(0);
  const [errors, setErrors] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  function clearCode() {
    setCode('');
    setCodeInputKey((key) => key + 1);
  }

  async function runRequest(sendRequest) {
    setErrors({});
    setIsBusy(true);
    try {
      await sendRequest();
    } catch (error) {
      setErrors(error.fields ?? { request: getErrorText(error) });
      if (error.fields?.code) clearCode();
    }
    setIsBusy(false);
  }

  function sendCode() {
    const { value: address, error: errorCode } = parseEmail(email);
    if (errorCode) return setErrors({ email: getErrorText({ code: errorCode }) });

    const showCodeStep = (resendAfterSeconds) => {
      setRecipient(address);
      startCountdown(resendAfterSeconds);
      clearCode();
    };
    return runRequest(async () => {
      try {
        showCodeStep((await requestSignInCode(http, address)).resendAfterSeconds);
      } catch (error) {
        // A code sent within the last minute can still be entered.
        if (error.status === 429 && error.retryAfterSeconds <= RESEND_INTERVAL_SECONDS)
          showCodeStep(error.retryAfterSeconds);
        throw error;
      }
    });
  }

  function verifyCode(typedCode = code) {
    const { value, error: errorCode } = parseSignInCode(typedCode);
    if (errorCode) return setErrors({ code: getErrorText({ code: errorCode }) });
    return runRequest(() => dispatch(signIn({ email: recipient, code: value })));
  }

  return {
    email,
    recipient,
    errors,
    isBusy,
    secondsLeft,
    codeInputKey,
    sendCode,
    verifyCode,
    isSessionExpired: Boolean(expiredEmail),
    changeEmail(text) {
      setEmail(text);
      setErrors({});
    },
    changeCode(text) {
      setCode(text);
      setErrors({});
      if (text.length === SIGN_IN_CODE_LENGTH && !isBusy) verifyCode(text);
    },
    showEmailStep() {
      setRecipient(null);
      setErrors({});
    },
  };
}
