import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { AddressDetailScreen } from '../modules/address/screens/address-detail/address-detail.screen';
import { AddressEditorScreen } from '../modules/address/screens/address-editor/address-editor.screen';
import { AlertOverlay } from '../modules/alert/components/alert-overlay.component';
import { DriveScreen } from '../modules/alert/screens/drive/drive.screen';
import { MagicLinkHandler } from '../modules/auth/components/magic-link-handler.component';
import { CheckEmailScreen } from '../modules/auth/screens/check-email/check-email.screen';
import { SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import { SignUpScreen } from '../modules/auth/screens/sign-up/sign-up.screen';
import { StorageErrorScreen } from '../modules/auth/screens/storage-error/storage-error.screen';
import {
  selectSessionStatus,
  selectUser,
} from '../modules/auth/store/session.selector';
import { SharedDetailScreen } from '../modules/hub/screens/shared-detail/shared-detail.screen';
import { ImportScreen } from '../modules/import-export/screens/import/import.screen';
import { PermissionSheetProvider } from '../modules/location/components/permission-sheet-provider.component';
import { PasswordScreen } from '../modules/auth/screens/password/password.screen';
import { PrivacyScreen } from '../modules/settings/screens/privacy/privacy.screen';
import { SettingsScreen } from '../modules/settings/screens/settings/settings.screen';
import { SyncConflictNotifier } from '../modules/sync/components/sync-conflict-notifier.component';
import { type Theme, useTheme } from '../shared/theme';
import { useAppSelector } from '../store/hooks';
import type { RootStackParamList } from './navigation.types';
import { Splash } from './splash.component';
import { TabNavigator } from './tab.navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const sessionStatus = useAppSelector(selectSessionStatus);
  if (sessionStatus === 'loading') {
    return <Splash />;
  }
  return (
    <NavigationContainer theme={navigationTheme}>
      <BottomSheetModalProvider>
        {sessionStatus === 'storageFailed' ? (
          <StorageErrorScreen />
        ) : (
          <PermissionSheetProvider>
            <RootStack isSignedIn={sessionStatus === 'signedIn'} />
            <AlertOverlay />
            <MagicLinkHandler />
            <SyncConflictNotifier />
          </PermissionSheetProvider>
        )}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

// No route uses a native modal presentation: on iOS it would cover the sheets and toasts.
function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const userId = useAppSelector(state => selectUser(state)?.id);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        // The key removes one user's screens when another user signs in.
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddressDetail" component={AddressDetailScreen} />
          <Stack.Screen name="SharedDetail" component={SharedDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen
              name="AddressEditor"
              component={AddressEditorScreen}
            />
            <Stack.Screen name="Drive" component={DriveScreen} />
          </Stack.Group>
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
        </Stack.Group>
      )}
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        navigationKey={userId ?? 'signedOut'}
      />
    </Stack.Navigator>
  );
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
