import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../../shared/components';

export function DisplayNameField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values, Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      icon="person-outline"
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="nickname"
      {...props}
    />
  );
}
