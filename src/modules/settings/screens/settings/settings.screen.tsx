import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../../navigation/navigation.types';
import {
  ScreenHeader,
  ListGroup,
  ListRow,
  ScrollScreen,
} from '../../../../shared/components';
import { useExportAddresses } from '../../../import-export/hooks/export-addresses.hook';
import { AlertSettings } from '../../components/alert-settings.component';
import { DeleteAccountSheet } from '../../components/delete-account-sheet.component';
import { DisplayNameSheet } from '../../components/display-name-sheet.component';
import { DisplaySettings } from '../../components/display-settings.component';
import { ProfileCard } from '../../components/profile-card.component';
import { SignOutSheet } from '../../components/sign-out-sheet.component';
import { useSettingsViewModel } from './settings.view-model';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { user, settings, visibleSheet, ...viewModel } = useSettingsViewModel();
  const { isExporting, exportAddresses } = useExportAddresses();
  if (!user) {
    return null;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('common.settings')} />}>
      <ProfileCard
        user={user}
        onPress={() => viewModel.openSheet('displayName')}
      />
      <AlertSettings
        settings={settings}
        isTesting={viewModel.isTestingAlert}
        onChange={viewModel.changeSettings}
        onTest={viewModel.sendTestAlert}
      />
      <DisplaySettings
        settings={settings}
        onChange={viewModel.changeSettings}
      />
      <ListGroup title={t('settings.data.title')}>
        <ListRow
          icon="document-text-outline"
          label={t('settings.data.import')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="download-outline"
          label={t('settings.data.export')}
          hasChevron={false}
          isLoading={isExporting}
          onPress={exportAddresses}
        />
        <ListRow
          icon="shield-checkmark-outline"
          label={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="key-outline"
          label={t(`auth.password.${user.hasPassword ? 'change' : 'set'}Title`)}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('settings.signOut.label')}
          hasChevron={false}
          onPress={() => viewModel.openSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          label={t('settings.deleteAccount.label')}
          hasChevron={false}
          onPress={() => viewModel.openSheet('deleteAccount')}
        />
      </ListGroup>
      {visibleSheet === 'displayName' && (
        <DisplayNameSheet
          displayName={user.displayName}
          onClose={viewModel.closeSheet}
        />
      )}
      {visibleSheet === 'signOut' && (
        <SignOutSheet onClose={viewModel.closeSheet} />
      )}
      {visibleSheet === 'deleteAccount' && (
        <DeleteAccountSheet onClose={viewModel.closeSheet} />
      )}
    </ScrollScreen>
  );
}
