import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import {
  ScreenHeader,
  AppText,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../../../shared/components';
import { useTheme } from '../../../../shared/theme';
import { EntryCard } from '../../components/entry-card.component';
import { RequestErrorNotice } from '../../components/request-error.component';
import { MAX_ENTRY_COUNT } from '../../repositories/entry.repository';
import { HubState } from './hub-state.component';
import { styles } from './hub.style';
import { type HubSegment, useHubViewModel } from './hub.view-model';

export function HubScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewModel = useHubViewModel();
  const { segment, content, radiusText } = viewModel;
  const hasResults = content.status === 'results';

  return (
    <Screen header={<ScreenHeader variant="tab" title={t('hub.title')} />}>
      <View style={styles.controls}>
        <SegmentedControl
          segments={[
            { value: 'search', label: t('hub.search.segment') },
            { value: 'nearby', label: t('hub.nearby.segment') },
          ]}
          value={segment}
          onChange={viewModel.setSegment}
        />
        {segment === 'search' && (
          <SearchField
            placeholder={t('hub.search.placeholder')}
            value={viewModel.searchText}
            onChangeText={viewModel.setSearchText}
          />
        )}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.results}
      >
        <FlatList
          // Each segment starts at the top of its own list.
          key={segment}
          data={hasResults ? content.entries : []}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => <EntryCard entry={item} />}
          ListHeaderComponent={
            hasResults ? (
              <View style={styles.listHeader}>
                {content.refreshError && (
                  <RequestErrorNotice
                    error={content.refreshError}
                    onRetry={viewModel.refreshEntries}
                  />
                )}
                <AppText
                  role="heading"
                  aria-live="polite"
                  variant="sectionLabel"
                  color="textMuted"
                >
                  {formatResultCount(
                    segment,
                    content.entries.length,
                    radiusText,
                    t,
                  )}
                </AppText>
              </View>
            ) : null
          }
          ListEmptyComponent={<HubState viewModel={viewModel} />}
          refreshControl={
            <RefreshControl
              refreshing={viewModel.isRefreshing}
              onRefresh={viewModel.refreshEntries}
              tintColor={colors.primary}
              colors={[colors.primary]}
              progressBackgroundColor={colors.surface}
            />
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={
            hasResults || content.status === 'loading'
              ? styles.list
              : styles.state
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function formatResultCount(
  segment: HubSegment,
  count: number,
  radius: string,
  t: TFunction,
): string {
  return count < MAX_ENTRY_COUNT
    ? t(`hub.${segment}.count`, { count, radius })
    : t(`hub.${segment}.limitReached`, { limit: count });
}
