import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenHeader,
  AppText,
  Button,
  ErrorNotice,
  ScrollScreen,
} from '../../../../shared/components';
import { PASSWORD_LENGTH } from '../../auth.schema';
import { PasswordField } from '../../components/password-field.component';
import { usePasswordViewModel } from './password.view-model';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const viewModel = usePasswordViewModel();
  const mode = viewModel.hasPassword ? 'change' : 'set';
  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`auth.password.${mode}Title`)} />}
      footer={
        <>
          <ErrorNotice error={viewModel.error} />
          <Button
            label={t('auth.password.submit')}
            isLoading={viewModel.isSubmitting}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t(`auth.password.${mode}Message`)}
      </AppText>
      {viewModel.needsCurrentPassword && (
        <PasswordField
          control={viewModel.control}
          name="currentPassword"
          label={t('auth.password.current')}
          hint={t('auth.password.currentHint')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={viewModel.focusNewPassword}
        />
      )}
      <PasswordField
        control={viewModel.control}
        name="password"
        label={t('auth.password.new')}
        hint={t('auth.passwordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => viewModel.submitForm()}
      />
    </ScrollScreen>
  );
}
