import type { TFunction } from 'i18next';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { ImportRow } from '../../../../core/api/api.types';
import {
  ScreenHeader,
  AppText,
  Button,
  Notice,
  Screen,
  TextButton,
} from '../../../../shared/components';
import { useRuntime } from '../../../../store/runtime.context';
import { FileHeader } from '../../components/file-header.component';
import { PreviewRow } from '../../components/preview-row.component';
import { StatusTiles } from '../../components/status-tiles.component';
import {
  createImportPlan,
  type ImportPlan,
  MATCH_STATUSES,
} from '../../utils/import-plan.util';
import { useStyles } from './import.style';
import type { ImportViewModel } from './import.view-model';

interface ImportPreviewProps {
  fileName: string;
  rows: ImportRow[];
  viewModel: ImportViewModel;
}

export function ImportPreview({
  fileName,
  rows,
  viewModel,
}: ImportPreviewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { store } = useRuntime();
  const plan = useMemo(
    () => createImportPlan(rows, store.getState()),
    [rows, store],
  );
  const [status, setStatus] = useState(
    () =>
      MATCH_STATUSES.find(
        candidate => plan.rowsByStatus[candidate].length > 0,
      ) ?? 'ready',
  );
  const hasNewRows = plan.addresses.length + plan.drafts.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('importExport.preview.title')}
          action={
            <TextButton
              label={t('common.cancel')}
              isDisabled={viewModel.isConfirming}
              onPress={viewModel.cancelJob}
            />
          }
        />
      }
      footer={
        hasNewRows ? (
          <Button
            label={getConfirmLabel(plan, t)}
            icon="add"
            isLoading={viewModel.isConfirming}
            onPress={() => viewModel.confirmImport(plan)}
          />
        ) : (
          <Button
            label={t('importExport.chooseOtherFile')}
            icon="document-text-outline"
            variant="secondary"
            onPress={viewModel.chooseFile}
          />
        )
      }
    >
      <FlatList
        data={plan.rowsByStatus[status]}
        keyExtractor={row => `${row.sheetName}:${row.rowNumber}`}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <FileHeader
              name={fileName}
              description={t('importExport.preview.rowCount', {
                count: rows.length,
              })}
            />
            {!hasNewRows && (
              <Notice
                icon="information-circle-outline"
                message={t('importExport.preview.nothingNew')}
              />
            )}
            <StatusTiles
              rowsByStatus={plan.rowsByStatus}
              value={status}
              onChange={setStatus}
            />
            <AppText variant="secondary" color="textSecondary">
              {plan.rowsByStatus[status].length > 0
                ? t(`importExport.status.${status}.description`)
                : t('importExport.preview.emptyGroup')}
            </AppText>
          </View>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function getConfirmLabel(
  { addresses, drafts }: ImportPlan,
  t: TFunction,
): string {
  return addresses.length > 0
    ? t('importExport.preview.addAddresses', { count: addresses.length })
    : t('importExport.preview.keepDrafts', { count: drafts.length });
}
