import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Button,
  ErrorNotice,
  Logo,
  Notice,
  ScrollScreen,
  Touchable,
} from '../../../../shared/components';
import { EmailField } from '../../components/email-field.component';
import { PasswordField } from '../../components/password-field.component';
import { useStyles } from './sign-in.style';
import { useSignInViewModel } from './sign-in.view-model';

const COMPACT_WINDOW_HEIGHT = 700;
/** Keeps the Sign in button visible above the keyboard. */
const FOCUS_MARGIN = 110;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewModel = useSignInViewModel();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const logoSize = isCompact ? 56 : 132;
  return (
    <ScrollScreen focusMargin={FOCUS_MARGIN}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <View
            style={[styles.logoCircle, { width: logoSize, height: logoSize }]}
          >
            <Logo height={logoSize * 0.64} />
          </View>
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('auth.signIn.tagline')}
          </AppText>
        </View>
        {viewModel.endReason && (
          <Notice
            icon="information-circle-outline"
            message={t(`auth.signIn.${viewModel.endReason}`)}
          />
        )}
        <EmailField
          control={viewModel.control}
          name="email"
          onChangeText={viewModel.revalidateEmail}
          onSubmitEditing={viewModel.focusPassword}
        />
        <PasswordField
          control={viewModel.control}
          name="password"
          label={t('auth.passwordLabel')}
          placeholder={t('auth.signIn.passwordPlaceholder')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => viewModel.submitForm()}
        />
        <ErrorNotice error={viewModel.error} />
        <Button
          label={t('auth.signIn.submit')}
          icon="log-in-outline"
          isLoading={viewModel.isSigningIn}
          onPress={viewModel.submitForm}
          style={styles.signInButton}
        />
        <Button
          label={t('auth.signIn.sendLink')}
          icon="link-outline"
          variant="secondary"
          isLoading={viewModel.isSendingLink}
          onPress={viewModel.sendLink}
        />
        <Touchable
          aria-label={t('auth.signUp.title')}
          onPress={viewModel.openSignUp}
          style={styles.signUpLink}
        >
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('auth.signIn.newHere')}{' '}
            <AppText variant="action" color="link">
              {t('auth.signUp.title')}
            </AppText>
          </AppText>
        </Touchable>
      </View>
    </ScrollScreen>
  );
}
