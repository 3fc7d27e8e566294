import { SIGN_IN_CODE_LENGTH } from '@mizalla/rules/constants';
import { parseEmail, parseSignInCode } from '@mizalla/rules/sign-in-fields';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorText } from '../../content';
import { requestSignInCode } from '../../services/accountService';
import { signIn } from '../../store/sessionThunks';
import { useCountdown } from '../useCountdown';
import { useServices } from '../useServices';
import { useSession } from '../useStoreValues';

const RESEND_INTERVAL_SECONDS = 60;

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
        // A code sent within the last minute can still be entered, unless that send failed.
        const isCoolingDown =
          error.status === 429 && error.retryAfterSeconds <= RESEND_INTERVAL_SECONDS;
        if (!isCoolingDown || errors.request || errors.email) throw error;
        showCodeStep(error.retryAfterSeconds);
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
