import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getErrorCode } from '../../../../core/api/api-error';
import { showToast } from '../../../../shared/components';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { useRuntime } from '../../../../store/runtime.context';
import {
  createExistingPasswordSchema,
  createNewPasswordSchema,
} from '../../auth.schema';
import { updatePassword } from '../../repositories/account.repository';
import { passwordSet } from '../../store/account.slice';
import {
  selectIsStartedByLink,
  selectUser,
} from '../../store/session.selector';

interface PasswordValues {
  currentPassword: string;
  password: string;
}

interface PasswordViewModel {
  control: Control<PasswordValues>;
  hasPassword: boolean;
  needsCurrentPassword: boolean;
  /** Excludes an error that a field displays. */
  error: Error | null;
  isSubmitting: boolean;
  focusNewPassword(): void;
  submitForm(): void;
}

export function usePasswordViewModel(): PasswordViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { apiClient } = useRuntime();
  const user = useAppSelector(selectUser);
  const isStartedByLink = useAppSelector(selectIsStartedByLink);
  // Read once, so that the title does not change while the screen closes.
  const [hasPassword] = useState(user?.hasPassword ?? false);
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(
    hasPassword && !isStartedByLink,
  );
  const form = useForm<PasswordValues>({
    defaultValues: { currentPassword: '', password: '' },
    resolver: zodResolver(
      z.object({
        currentPassword: needsCurrentPassword
          ? createExistingPasswordSchema(t)
          : z.string(),
        password: createNewPasswordSchema(t),
      }),
    ),
  });
  const request = useMutation({
    mutationFn: ({ password, currentPassword }: PasswordValues) =>
      updatePassword(apiClient, {
        password,
        currentPassword: currentPassword || undefined,
      }),
    onSuccess() {
      dispatch(passwordSet());
      showToast(t('auth.password.saved'));
    },
    onError(error) {
      if (isWrongPassword(error)) {
        // The server waives the current password only shortly after a link sign-in.
        const message = needsCurrentPassword
          ? t('errors.wrong_password')
          : t('auth.validation.passwordRequired');
        setNeedsCurrentPassword(true);
        form.setError('currentPassword', { message }, { shouldFocus: true });
      }
    },
  });

  return {
    control: form.control,
    hasPassword,
    needsCurrentPassword,
    error: isWrongPassword(request.error) ? null : request.error,
    isSubmitting: request.isPending,
    focusNewPassword: () => form.setFocus('password'),
    submitForm: form.handleSubmit(values =>
      request.mutate(values, { onSuccess: () => navigation.goBack() }),
    ),
  };
}

function isWrongPassword(error: Error | null): boolean {
  return getErrorCode(error) === 'wrong_password';
}
