import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  AppText,
  ConfirmSheet,
  Notice,
  TextButton,
} from '../../../../shared/components';
import { useAppDispatch } from '../../../../store/hooks';
import { DraftCard } from '../../components/draft-card.component';
import {
  dismissImportDrafts,
  type PendingImportDraft,
} from '../../store/import-draft.slice';
import { useStyles } from './import.style';

interface DraftListProps {
  drafts: PendingImportDraft[];
  /** The number of addresses that the import just added. */
  addedCount: number;
}

export function DraftList({ drafts, addedCount }: DraftListProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const [idsToDismiss, setIdsToDismiss] = useState<string[]>([]);

  function confirmDismissal(): void {
    dispatch(dismissImportDrafts(idsToDismiss));
    setIdsToDismiss([]);
  }

  return (
    <>
      <FlatList
        data={drafts}
        keyExtractor={draft => draft.id}
        renderItem={({ item }) => (
          <DraftCard draft={item} onDismiss={setIdsToDismiss} />
        )}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {addedCount > 0 && (
              <Notice
                icon="checkmark-circle"
                tone="success"
                message={t('importExport.result.added', { count: addedCount })}
              />
            )}
            <View style={styles.heading}>
              <AppText role="heading" variant="title">
                {t('importExport.drafts.title', { count: drafts.length })}
              </AppText>
              <AppText color="textSecondary">
                {t('importExport.drafts.message', { count: drafts.length })}
              </AppText>
            </View>
          </View>
        }
        ListFooterComponent={
          drafts.length > 1 ? (
            <TextButton
              label={t('importExport.drafts.dismissAll')}
              color="danger"
              onPress={() => setIdsToDismiss(drafts.map(draft => draft.id))}
            />
          ) : null
        }
        contentContainerStyle={styles.list}
      />
      <ConfirmSheet
        isVisible={idsToDismiss.length > 0}
        icon="trash-outline"
        tone="danger"
        title={t('importExport.drafts.dismissTitle', {
          count: idsToDismiss.length,
        })}
        message={t('importExport.drafts.dismissMessage')}
        confirmLabel={t('importExport.drafts.dismissConfirm', {
          count: idsToDismiss.length,
        })}
        onConfirm={confirmDismissal}
        onClose={() => setIdsToDismiss([])}
      />
    </>
  );
}
