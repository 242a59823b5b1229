import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Text, useToast } from '@/components';
import { useErrorToast } from '@/lib/api/use-error-toast';
import { useServices } from '@/services/context';
import type { PendingSignIn } from './pending-sign-in';
import { useSendSignInMail } from './requests';

/** Keeps repeated taps from using up the few mails that an address may receive. */
const COOLDOWN_MS = 30_000;

export function ResendButton({ pendingSignIn }: { pendingSignIn: PendingSignIn }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'code' });
  const { clock } = useServices();
  const sendSignInMail = useSendSignInMail();
  const showErrorToast = useErrorToast();
  const showToast = useToast();
  const [currentTime, setCurrentTime] = useState(() => clock.getMonotonicTime());
  const [sentTime, setSentTime] = useState(currentTime);
  const remainingSeconds = Math.ceil((COOLDOWN_MS - (currentTime - sentTime)) / 1000);

  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(clock.getMonotonicTime()), 1000);
    return () => clearInterval(interval);
  }, [clock]);

  const { mutate, isPending } = useMutation({
    mutationFn: () => sendSignInMail(pendingSignIn),
    onSuccess: () => {
      setSentTime(currentTime);
      showToast({ tone: 'success', message: t('resent') });
    },
    onError: showErrorToast,
  });

  // A disabled button is dimmed below the contrast that the countdown needs.
  if (remainingSeconds > 0) {
    return (
      <Text color="muted" align="center" style={styles.countdown}>
        {t('resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return <Button variant="plain" label={t('resend')} busy={isPending} onPress={mutate} />;
}

const styles = StyleSheet.create({
  // As high as the plain button that replaces it.
  countdown: { paddingVertical: 7 },
});
