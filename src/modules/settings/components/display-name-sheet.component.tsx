import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ConfirmSheet,
  ErrorNotice,
  showToast,
} from '../../../shared/components';
import { useAppDispatch } from '../../../store/hooks';
import { useRuntime } from '../../../store/runtime.context';
import { createDisplayNameSchema } from '../../auth/auth.schema';
import { DisplayNameField } from '../../auth/components/display-name-field.component';
import { updateAccount } from '../../auth/repositories/account.repository';
import { accountReceived } from '../../auth/store/account.slice';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({
  displayName,
  onClose,
}: DisplayNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apiClient } = useRuntime();
  const form = useForm({
    defaultValues: { displayName },
    resolver: zodResolver(
      z.object({ displayName: createDisplayNameSchema(t) }),
    ),
  });
  const request = useMutation({
    mutationFn: (values: { displayName: string }) =>
      updateAccount(apiClient, values),
  });
  // A callback of `mutate` does not run after an unmount, so it cannot reach another user's state.
  const submitForm = form.handleSubmit(values =>
    request.mutate(values, {
      onSuccess(user) {
        dispatch(accountReceived(user));
        showToast(t('settings.displayName.saved'));
        onClose();
      },
    }),
  );

  return (
    <ConfirmSheet
      isVisible
      title={t('settings.displayName.title')}
      confirmLabel={t('settings.displayName.save')}
      isLoading={request.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <DisplayNameField
        isInSheet
        control={form.control}
        name="displayName"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={request.error} />
    </ConfirmSheet>
  );
}
