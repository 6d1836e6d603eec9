import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../core/api/api-error';
import type { RootScreenProps } from '../../../../navigation/navigation.types';
import {
  ScreenHeader,
  Button,
  ScrollScreen,
  SkeletonList,
  StateView,
} from '../../../../shared/components';
import {
  RequestErrorNotice,
  RequestErrorView,
} from '../../components/request-error.component';
import { useEntry } from '../../hooks/entry-queries.hook';
import { EntryDetail } from './entry-detail.component';

export function SharedDetailScreen({
  route,
  navigation,
}: RootScreenProps<'SharedDetail'>): ReactNode {
  const { t } = useTranslation();
  // Refetches on return from Address Detail, where the owner can unshare the entry.
  const isFocused = useIsFocused();
  const {
    data: entry,
    error,
    isFetching,
    refetch,
  } = useEntry(route.params.entryId, isFocused);
  const header = <ScreenHeader title={t('hub.detail.title')} />;

  if (error && getErrorCode(error) === 'not_found') {
    return (
      <ScrollScreen header={header}>
        <StateView
          icon="eye-off-outline"
          title={t('hub.detail.unavailable.title')}
          message={t('hub.detail.unavailable.message')}
        >
          <Button
            label={t('hub.detail.unavailable.action')}
            onPress={navigation.goBack}
          />
        </StateView>
      </ScrollScreen>
    );
  }
  if (!entry) {
    return (
      <ScrollScreen header={header}>
        {error ? (
          <RequestErrorView error={error} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={3} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <EntryDetail
      entry={entry}
      errorNotice={
        error &&
        !isFetching && <RequestErrorNotice error={error} onRetry={refetch} />
      }
    />
  );
}
