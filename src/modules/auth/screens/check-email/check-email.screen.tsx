import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../../navigation/navigation.types';
import {
  ScreenHeader,
  AppText,
  Button,
  ErrorNotice,
  ScrollScreen,
  StateView,
  TextButton,
} from '../../../../shared/components';
import { useCheckEmailViewModel } from './check-email.view-model';

export function CheckEmailScreen({
  navigation,
  route,
}: RootScreenProps<'CheckEmail'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const { remainingSeconds, error, isSending, resendLink } =
    useCheckEmailViewModel(email);
  const isWaiting = remainingSeconds > 0;
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('auth.checkEmail.header')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={
              isWaiting
                ? t('auth.checkEmail.resendIn', { seconds: remainingSeconds })
                : t('auth.checkEmail.resend')
            }
            icon="refresh-outline"
            variant="secondary"
            isDisabled={isWaiting}
            isLoading={isSending}
            onPress={resendLink}
          />
          <TextButton
            label={t('auth.checkEmail.changeEmail')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <StateView
        icon="mail-unread-outline"
        title={t('auth.checkEmail.title')}
        message={t('auth.checkEmail.message', { email })}
      >
        <AppText variant="secondary" color="textMuted" align="center">
          {t('auth.checkEmail.hint')}
        </AppText>
      </StateView>
    </ScrollScreen>
  );
}
