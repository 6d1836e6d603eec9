import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppErrorCode, getErrorCode } from '../../../core/api/api-error';
import type { LinkAuthResponse } from '../../../core/api/api.types';
import { useServices } from '../../../core/services/services.context';
import { showToast } from '../../../shared/components';
import { useRuntime } from '../../../store/runtime.context';
import { parseMagicLinkToken } from '../utils/magic-link.util';

export type LinkPrompt =
  | {
      kind: 'switchAccount';
      email: string;
      isPasswordRemoved: boolean;
      submitAnswer(isAccepted: boolean): void;
    }
  | { kind: 'passwordRemoved' }
  | { kind: 'invalid' }
  | { kind: 'failed'; errorCode: AppErrorCode; retrySignIn(): void };

interface MagicLinkSignIn {
  prompt: LinkPrompt | null;
  closePrompt(): void;
}

export function useMagicLinkSignIn(): MagicLinkSignIn {
  const { t } = useTranslation();
  const { links } = useServices();
  const { session } = useRuntime();
  const [prompt, setPrompt] = useState<LinkPrompt | null>(null);

  function confirmSwitch({
    user,
    passwordRemoved,
  }: LinkAuthResponse): Promise<boolean> {
    return new Promise(resolve => {
      function submitAnswer(isAccepted: boolean): void {
        setPrompt(null);
        resolve(isAccepted);
      }
      setPrompt({
        kind: 'switchAccount',
        email: user.email,
        isPasswordRemoved: passwordRemoved,
        submitAnswer,
      });
    });
  }

  async function signIn(token: string): Promise<void> {
    setPrompt(null);
    try {
      const response = await session.signInWithLink(token, confirmSwitch);
      if (response?.passwordRemoved) {
        setPrompt({ kind: 'passwordRemoved' });
      } else if (response) {
        showToast(t('auth.link.signedIn', { email: response.user.email }));
      }
    } catch (error) {
      const errorCode = getErrorCode(error);
      setPrompt(
        errorCode === 'link_invalid' || errorCode === 'validation_failed'
          ? { kind: 'invalid' }
          : { kind: 'failed', errorCode, retrySignIn: () => signIn(token) },
      );
    }
  }

  const handleUrl = useEffectEvent((url: string) => {
    const token = parseMagicLinkToken(url);
    if (token) {
      signIn(token);
    }
  });
  useEffect(() => links.onOpen(url => handleUrl(url)), [links]);

  return { prompt, closePrompt: () => setPrompt(null) };
}
