import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SkeletonList, StateView } from '../../../../shared/components';
import { RequestErrorView } from '../../components/request-error.component';
import { MIN_QUERY_LENGTH } from '../../repositories/entry.repository';
import type { HubViewModel } from './hub.view-model';

/** What the Hub shows instead of results. */
export function HubState({
  viewModel,
}: {
  viewModel: HubViewModel;
}): ReactNode {
  const { t } = useTranslation();
  const { content, segment, radiusText } = viewModel;
  switch (content.status) {
    case 'noQuery':
      return (
        <StateView
          icon="people-outline"
          title={t('hub.search.noQuery.title')}
          message={t('hub.search.noQuery.message')}
        />
      );
    case 'queryTooShort':
      return (
        <StateView
          icon="search-outline"
          title={t('hub.search.tooShort.title')}
          message={t('hub.search.tooShort.message', {
            minimum: MIN_QUERY_LENGTH,
          })}
        />
      );
    case 'noLocationAccess':
      return (
        <StateView
          icon="location-outline"
          title={t('hub.nearby.noAccess.title')}
          message={t('hub.nearby.noAccess.message', { radius: radiusText })}
        >
          <Button
            label={t('hub.nearby.noAccess.action')}
            icon="navigate-outline"
            onPress={viewModel.requestLocationAccess}
          />
        </StateView>
      );
    case 'noPosition':
      return (
        <StateView
          icon="locate-outline"
          tone="warning"
          title={t('hub.nearby.noPosition.title')}
          message={t('hub.nearby.noPosition.message')}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={viewModel.retryRequest}
          />
        </StateView>
      );
    case 'loading':
      return <SkeletonList />;
    case 'failed':
      return (
        <RequestErrorView
          error={content.error}
          onRetry={viewModel.retryRequest}
        />
      );
    case 'noResults':
      return segment === 'search' ? (
        <StateView
          icon="search-outline"
          title={t('hub.search.noResults.title')}
          message={t('hub.search.noResults.message')}
        >
          <Button
            label={t('hub.search.noResults.action')}
            variant="secondary"
            icon="navigate-outline"
            onPress={() => viewModel.setSegment('nearby')}
          />
        </StateView>
      ) : (
        <StateView
          icon="compass-outline"
          title={t('hub.nearby.noResults.title')}
          message={t('hub.nearby.noResults.message', { radius: radiusText })}
        >
          <Button
            label={t('hub.nearby.noResults.action')}
            variant="secondary"
            icon="search-outline"
            onPress={() => viewModel.setSegment('search')}
          />
        </StateView>
      );
    case 'results':
      return null;
  }
}
