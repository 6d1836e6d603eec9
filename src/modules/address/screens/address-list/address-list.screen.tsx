import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';
import {
  ScreenHeader,
  IconButton,
  Screen,
  SearchField,
} from '../../../../shared/components';
import { useTheme } from '../../../../shared/theme';
import { MonitoringBanner } from '../../../alert/components/monitoring-banner.component';
import { MonitoringNotices } from '../../../alert/components/monitoring-notices.component';
import { ImportDraftsBanner } from '../../../import-export/components/import-drafts-banner.component';
import { SyncStatusNotice } from '../../../sync/components/sync-status-notice.component';
import { AddressCard } from '../../components/address-card.component';
import { AddressListState } from './address-list-state.component';
import { useStyles } from './address-list.style';
import { useAddressListViewModel } from './address-list.view-model';

/** In screen heights. Each mounted card computes its distance on every fix. */
const RENDER_WINDOW_SIZE = 3;

export function AddressListScreen(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const viewModel = useAddressListViewModel();
  // The states without rows have their own Add button, which the floating one would cover.
  const hasRows = viewModel.visibleAddresses.length > 0;

  return (
    <Screen
      header={<ScreenHeader variant="tab" title={t('address.list.title')} />}
    >
      <View style={styles.banner}>
        <MonitoringBanner />
      </View>
      <FlatList
        testID="address-list"
        data={viewModel.visibleAddresses}
        keyExtractor={address => address.id}
        renderItem={({ item }) => (
          <AddressCard address={item} onPress={viewModel.openAddress} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <MonitoringNotices />
            <SyncStatusNotice />
            <ImportDraftsBanner />
            {viewModel.hasAddresses && (
              <SearchField
                placeholder={t('address.list.search')}
                value={viewModel.query}
                onChangeText={viewModel.setQuery}
              />
            )}
          </View>
        }
        ListEmptyComponent={<AddressListState viewModel={viewModel} />}
        refreshControl={
          <RefreshControl
            refreshing={viewModel.isRefreshing}
            onRefresh={viewModel.refreshAddresses}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        onTouchStart={() => viewModel.setIsTouching(true)}
        onTouchEnd={() => viewModel.setIsTouching(false)}
        onTouchCancel={() => viewModel.setIsTouching(false)}
        onScrollBeginDrag={() => viewModel.setIsDragging(true)}
        onScrollEndDrag={() => viewModel.setIsDragging(false)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[
          styles.content,
          hasRows && styles.contentAboveAddButton,
        ]}
      />
      {hasRows && (
        <IconButton
          icon="add"
          iconSize={30}
          color="onPrimary"
          label={t('address.list.add')}
          onPress={viewModel.openEditor}
          style={styles.addButton}
        />
      )}
    </Screen>
  );
}
