import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../shared/components';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values, Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      returnKeyType="next"
      {...props}
    />
  );
}
