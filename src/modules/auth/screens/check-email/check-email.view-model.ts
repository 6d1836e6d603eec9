import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../../shared/components';
import { useMagicLinkRequest } from '../../hooks/magic-link-request.hook';

const RESEND_DELAY_MS = 30_000;

interface CheckEmailViewModel {
  /** 0 when the link can be sent again. */
  remainingSeconds: number;
  error: Error | null;
  isSending: boolean;
  resendLink(): void;
}

export function useCheckEmailViewModel(email: string): CheckEmailViewModel {
  const { t } = useTranslation();
  const request = useMagicLinkRequest();
  // A deadline, because timers pause while the driver is in the mail app.
  const [resendAtMs, setResendAtMs] = useState(
    () => Date.now() + RESEND_DELAY_MS,
  );
  const [remainingSeconds, setRemainingSeconds] = useState(
    RESEND_DELAY_MS / 1000,
  );

  useEffect(() => {
    function updateRemainingSeconds(): void {
      const remainingMs = Math.max(0, resendAtMs - Date.now());
      setRemainingSeconds(Math.ceil(remainingMs / 1000));
    }
    updateRemainingSeconds();
    const timer = setInterval(updateRemainingSeconds, 1000);
    return () => clearInterval(timer);
  }, [resendAtMs]);

  function resendLink(): void {
    request.mutate(email, {
      onSuccess() {
        setResendAtMs(Date.now() + RESEND_DELAY_MS);
        showToast(t('auth.checkEmail.resent'));
      },
    });
  }

  return {
    remainingSeconds,
    error: request.error,
    isSending: request.isPending,
    resendLink,
  };
}
