import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SkeletonList, StateView } from '../../../../shared/components';
import type { AddressListViewModel } from './address-list.view-model';

/** What the list shows when it has no rows. */
export function AddressListState({
  viewModel,
}: {
  viewModel: AddressListViewModel;
}): ReactNode {
  const { t } = useTranslation();
  const addButton = (
    <Button
      label={t('address.list.add')}
      icon="add"
      onPress={viewModel.openEditor}
    />
  );

  if (viewModel.hasAddresses) {
    return (
      <StateView
        icon="search-outline"
        title={t('address.list.noMatchTitle')}
        message={t('address.list.noMatchMessage')}
      >
        {addButton}
        <Button
          label={t('address.list.showAll')}
          variant="secondary"
          onPress={() => viewModel.setQuery('')}
        />
      </StateView>
    );
  }
  switch (viewModel.firstPullStatus) {
    case 'pending':
      return <SkeletonList />;
    case 'failed':
      return (
        <StateView
          icon="cloud-download-outline"
          title={t('address.list.notDownloadedTitle')}
          message={t('address.list.notDownloadedMessage')}
        >
          {addButton}
        </StateView>
      );
    case 'complete':
      return (
        <StateView
          icon="keypad-outline"
          title={t('address.list.emptyTitle')}
          message={t('address.list.emptyMessage')}
        >
          {addButton}
          <Button
            label={t('address.list.import')}
            icon="document-text-outline"
            variant="secondary"
            onPress={viewModel.openImport}
          />
        </StateView>
      );
  }
}
