import { SIGN_IN_CODE_LENGTH } from '@ograda/shared/accounts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CodeBoxes, FieldFrame, Text } from '../../../components/ui';
import { formatEmail } from '../../../lib/format';
import { toastDone } from '../../../lib/toast';
import { useCodeSignIn, useRequestCode } from '../api';
import { Step } from './Step';

const RESEND_AFTER_SECONDS = 30;

// It reads the clock, since timers stand still while the user is away in their mail app.
function useCountdown(seconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const left = seconds - Math.round(Math.max(0, now - startedAt) / 1000);
  return [left, () => setStartedAt(Date.now())];
}

function ResendButton({ email, onSent }) {
  const { t } = useTranslation('auth');
  const [seconds, restart] = useCountdown(RESEND_AFTER_SECONDS);
  const request = useRequestCode({
    onSuccess() {
      restart();
      toastDone(t('code.resent'));
      onSent();
    },
  });

  if (seconds > 0) {
    return (
      <Text variant="detail" className="py-3 text-center">
        {t('code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button small variant="quiet" label={t('code.resend')} onPress={() => request.run({ email })} />
  );
}

export function CodeStep({ email, onBack }) {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [round, setRound] = useState(0);

  function emptyBoxes(reason) {
    setCode('');
    setError(reason && { message: reason });
    setRound((last) => last + 1);
  }

  const signIn = useCodeSignIn({
    onError(failure) {
      if (failure.status !== 400) return false;
      emptyBoxes('sign_in_code_wrong');
      return true;
    },
  });

  function submit(typed) {
    if (typed.length === SIGN_IN_CODE_LENGTH) signIn.run({ email, code: typed });
    else setError({ message: 'sign_in_code_short' });
  }

  function change(typed) {
    setCode(typed);
    setError(null);
    if (typed.length === SIGN_IN_CODE_LENGTH) submit(typed);
  }

  return (
    <Step title={t('code.title')} text={t('code.text', { email: formatEmail(email) })}>
      <FieldFrame label={t('code.label')} error={error}>
        <CodeBoxes
          key={round}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          label={t('code.label')}
          length={SIGN_IN_CODE_LENGTH}
          invalid={Boolean(error)}
          onChange={change}
        />
      </FieldFrame>
      <Button label={t('code.submit')} busy={signIn.isPending} onPress={() => submit(code)} />
      <View>
        <ResendButton email={email} onSent={() => emptyBoxes(null)} />
        <Button small variant="quiet" label={t('otherAddress')} onPress={onBack} />
      </View>
    </Step>
  );
}
