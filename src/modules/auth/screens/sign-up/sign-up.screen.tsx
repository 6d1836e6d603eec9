import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenHeader,
  AppText,
  Button,
  ErrorNotice,
  ScrollScreen,
  TextButton,
} from '../../../../shared/components';
import { PASSWORD_LENGTH } from '../../auth.schema';
import { DisplayNameField } from '../../components/display-name-field.component';
import { EmailField } from '../../components/email-field.component';
import { PasswordField } from '../../components/password-field.component';
import { useSignUpViewModel } from './sign-up.view-model';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const viewModel = useSignUpViewModel();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('auth.signUp.title')} />}
      footer={
        <>
          <ErrorNotice error={viewModel.error} />
          <Button
            label={t('auth.signUp.submit')}
            isLoading={viewModel.isSubmitting}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('auth.signUp.message')}</AppText>
      <DisplayNameField
        control={viewModel.control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => viewModel.focusField('email')}
      />
      <EmailField
        control={viewModel.control}
        name="email"
        onSubmitEditing={() => viewModel.focusField('password')}
      />
      <PasswordField
        control={viewModel.control}
        name="password"
        label={t('auth.passwordLabel')}
        hint={t('auth.passwordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => viewModel.submitForm()}
      />
      <TextButton
        label={t('auth.signUp.privacy')}
        icon="shield-checkmark-outline"
        onPress={viewModel.openPrivacy}
      />
    </ScrollScreen>
  );
}
