import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorCode } from '../../../../core/api/api-error';
import { useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import { selectSettings } from '../../../settings/store/settings.selector';
import {
  createDisplayNameSchema,
  createEmailSchema,
  createNewPasswordSchema,
} from '../../auth.schema';
import { signUp } from '../../repositories/auth.repository';

interface SignUpValues {
  displayName: string;
  email: string;
  password: string;
}

interface SignUpViewModel {
  control: Control<SignUpValues>;
  /** Excludes an error that a field displays. */
  error: Error | null;
  isSubmitting: boolean;
  focusField(name: keyof SignUpValues): void;
  submitForm(): void;
  openPrivacy(): void;
}

export function useSignUpViewModel(): SignUpViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiClient, session } = useRuntime();
  const { language } = useAppSelector(selectSettings);
  const form = useForm<SignUpValues>({
    defaultValues: { displayName: '', email: '', password: '' },
    resolver: zodResolver(
      z.object({
        displayName: createDisplayNameSchema(t),
        email: createEmailSchema(t),
        password: createNewPasswordSchema(t),
      }),
    ),
  });
  const request = useMutation({
    mutationFn: async (values: SignUpValues) =>
      session.start(await signUp(apiClient, { ...values, language })),
    onError(error) {
      if (isEmailTaken(error)) {
        const message = t('errors.email_taken');
        form.setError('email', { message }, { shouldFocus: true });
      }
    },
  });

  return {
    control: form.control,
    error: isEmailTaken(request.error) ? null : request.error,
    isSubmitting: request.isPending,
    focusField: form.setFocus,
    submitForm: form.handleSubmit(values => request.mutate(values)),
    openPrivacy: () => navigation.navigate('Privacy'),
  };
}

function isEmailTaken(error: Error | null): boolean {
  return getErrorCode(error) === 'email_taken';
}
