import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '../../../../navigation/navigation.types';
import {
  ScreenHeader,
  Badge,
  Button,
  CodeCard,
  CodeList,
  DetailHeader,
  NavigateButton,
  NoteCard,
  Notice,
  ScrollScreen,
  StateView,
  TextButton,
} from '../../../../shared/components';
import { formatCoordinates } from '../../../../shared/geo';
import { useAppSelector } from '../../../../store/hooks';
import { OwnEntryStatus } from '../../../hub/components/own-entry-status.component';
import { SyncErrorNotice } from '../../../sync/components/sync-error-notice.component';
import { AddressBadges } from '../../components/address-badges.component';
import { selectAddressById } from '../../store/address.selector';
import type { SavedAddress } from '../../store/address.types';
import { styles } from './address-detail.style';
import { useAddressDetailViewModel } from './address-detail.view-model';

export function AddressDetailScreen({
  navigation,
  route,
}: RootScreenProps<'AddressDetail'>): ReactNode {
  const { t } = useTranslation();
  const address = useAppSelector(state =>
    selectAddressById(state, route.params.addressId),
  );
  if (address) {
    // A notification can replace the address. The key scrolls its code back into view.
    return <AddressDetail key={address.id} address={address} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('address.detail.title')} />}>
      <StateView
        icon="trash-outline"
        title={t('address.detail.deletedTitle')}
        message={t('address.detail.deletedMessage')}
      >
        <Button
          label={t('address.detail.backToList')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Addresses' })}
        />
      </StateView>
    </ScrollScreen>
  );
}

function AddressDetail({ address }: { address: SavedAddress }): ReactNode {
  const { t } = useTranslation();
  const { distanceText, shareSheet, toggleShared, openEditor } =
    useAddressDetailViewModel(address);
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={address.label}
          action={
            <TextButton label={t('address.detail.edit')} onPress={openEditor} />
          }
        />
      }
      footer={
        <View style={styles.actions}>
          <Button
            label={t(
              address.shared
                ? 'address.detail.unshare'
                : 'address.detail.share',
            )}
            icon="people-outline"
            variant="secondary"
            onPress={toggleShared}
            style={styles.shareButton}
          />
          <NavigateButton destination={address} style={styles.navigateButton} />
        </View>
      }
    >
      <DetailHeader
        title={address.street || formatCoordinates(address)}
        subtitle={address.unitInfo}
      >
        {distanceText !== null && (
          <Badge icon="navigate" label={distanceText} />
        )}
        <AddressBadges address={address} />
      </DetailHeader>
      {address.gateCode === '' ? (
        <Notice
          icon="keypad-outline"
          message={t('common.noGateCode')}
          action={{ label: t('address.detail.addCode'), onPress: openEditor }}
        />
      ) : (
        <CodeCard code={address.gateCode} />
      )}
      <SyncErrorNotice address={address} />
      <CodeList codes={address.extraCodes} />
      {address.shared && address.sharedEntryId !== null && (
        <OwnEntryStatus entryId={address.sharedEntryId} />
      )}
      <NoteCard
        icon="walk-outline"
        title={t('common.instructions')}
        text={address.instructions}
      />
      <NoteCard
        icon="lock-closed-outline"
        title={t('address.detail.privateNotes')}
        text={address.privateNotes}
      />
      {shareSheet}
    </ScrollScreen>
  );
}
