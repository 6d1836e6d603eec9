import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenHeader,
  Button,
  Screen,
  ScrollScreen,
  StateView,
} from '../../../../shared/components';
import { useAppSelector } from '../../../../store/hooks';
import { ImportGuide } from '../../components/import-guide.component';
import { selectPendingDrafts } from '../../store/import-draft.selector';
import { DraftList } from './draft-list.component';
import type { ImportViewModel } from './import.view-model';

/** The screen while no file is open: the guide or the last result, and the rows that need a pin. */
export function ImportOverview({
  viewModel,
}: {
  viewModel: ImportViewModel;
}): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const drafts = useAppSelector(selectPendingDrafts);
  const { result } = viewModel;
  const addedCount = result?.addressIds.length ?? 0;
  const canUndo = addedCount > 0 || drafts.length > 0;

  const header = <ScreenHeader title={t('importExport.title')} />;
  const footer = result ? (
    <>
      <Button
        label={t('importExport.result.done')}
        icon="checkmark"
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Addresses' }, { pop: true })
        }
      />
      {canUndo && (
        <Button
          label={t('importExport.result.undo')}
          icon="arrow-undo-outline"
          variant="secondary"
          isLoading={viewModel.isUndoing}
          onPress={viewModel.undoLastImport}
        />
      )}
    </>
  ) : (
    <Button
      label={t('importExport.chooseFile')}
      icon="document-text-outline"
      variant={drafts.length > 0 ? 'secondary' : 'primary'}
      onPress={viewModel.chooseFile}
    />
  );

  if (drafts.length > 0) {
    return (
      <Screen header={header} footer={footer}>
        <DraftList drafts={drafts} addedCount={addedCount} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} footer={footer}>
      {result ? (
        <StateView
          icon="checkmark-circle-outline"
          tone="success"
          title={
            addedCount > 0
              ? t('importExport.result.added', { count: addedCount })
              : t('importExport.result.finished')
          }
          message={t('importExport.result.message')}
        />
      ) : (
        <>
          <StateView
            icon="cloud-upload-outline"
            title={t('importExport.guide.title')}
            message={t('importExport.guide.message')}
          />
          <ImportGuide />
        </>
      )}
    </ScrollScreen>
  );
}
