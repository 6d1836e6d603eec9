import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppSelector } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { selectSettings } from '../../settings/store/settings.selector';
import { requestMagicLink } from '../repositories/auth.repository';

/** The mutation's variable is the e-mail address. */
export function useMagicLinkRequest(): UseMutationResult<void, Error, string> {
  const { apiClient } = useRuntime();
  const { language } = useAppSelector(selectSettings);
  return useMutation({
    mutationFn: email => requestMagicLink(apiClient, { email, language }),
  });
}
