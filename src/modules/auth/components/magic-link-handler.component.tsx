import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ListGroup,
  Notice,
  RowLayout,
  Sheet,
} from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectUnsyncedCount } from '../../sync/store/sync.selector';
import { useMagicLinkSignIn } from '../hooks/magic-link-sign-in.hook';
import { selectUser } from '../store/session.selector';

/** Signs in with each link that opens the app. Must stay mounted when the session status changes. */
export function MagicLinkHandler(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const { prompt, closePrompt } = useMagicLinkSignIn();

  function openPasswordScreen(): void {
    closePrompt();
    navigation.navigate('Password');
  }

  switch (prompt?.kind) {
    case 'switchAccount':
      return (
        <ConfirmSheet
          isVisible
          icon="swap-horizontal-outline"
          title={t('auth.link.switch.title')}
          confirmLabel={t('auth.link.switch.confirm')}
          cancelLabel={t('auth.link.switch.cancel')}
          onConfirm={() => prompt.submitAnswer(true)}
          onClose={() => prompt.submitAnswer(false)}
        >
          <ListGroup>
            <RowLayout
              label={t('auth.link.switch.linkAccount')}
              description={prompt.email}
            />
            <RowLayout
              label={t('auth.link.switch.currentAccount')}
              description={user?.email}
            />
          </ListGroup>
          {prompt.isPasswordRemoved && (
            <Notice
              icon="shield-checkmark-outline"
              message={t('auth.link.switch.passwordRemoved')}
            />
          )}
          {unsyncedCount > 0 && (
            <Notice
              tone="warning"
              icon="cloud-upload-outline"
              message={t('auth.link.switch.unsynced', { count: unsyncedCount })}
            />
          )}
        </ConfirmSheet>
      );
    case 'passwordRemoved':
      return (
        <ConfirmSheet
          isVisible={user !== null}
          icon="shield-checkmark-outline"
          title={t('auth.link.passwordRemoved.title')}
          message={t('auth.link.passwordRemoved.message')}
          confirmLabel={t('auth.password.setTitle')}
          cancelLabel={t('auth.link.passwordRemoved.cancel')}
          onConfirm={openPasswordScreen}
          onClose={closePrompt}
        />
      );
    case 'invalid':
      return (
        <Sheet
          isVisible
          icon="time-outline"
          tone="warning"
          title={t('auth.link.invalid.title')}
          message={
            user
              ? t('auth.link.invalid.signedIn', { email: user.email })
              : t('auth.link.invalid.signedOut')
          }
          onClose={closePrompt}
        >
          <Button label={t('auth.link.invalid.close')} onPress={closePrompt} />
        </Sheet>
      );
    case 'failed':
      return (
        <ConfirmSheet
          isVisible
          icon="cloud-offline-outline"
          tone="warning"
          title={t('auth.link.failedTitle')}
          message={t(`errors.${prompt.errorCode}`)}
          confirmLabel={t('common.retry')}
          onConfirm={prompt.retrySignIn}
          onClose={closePrompt}
        />
      );
    default:
      return null;
  }
}
