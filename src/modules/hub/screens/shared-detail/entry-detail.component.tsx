import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedEntry } from '../../../../core/api/api.types';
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
  TextButton,
} from '../../../../shared/components';
import { useDistanceText } from '../../../location/hooks/distance-text.hook';
import { ConfirmationBadge } from '../../components/confirmation-badge.component';
import { ContributorCard } from '../../components/contributor-card.component';
import { ReportSheet } from '../../components/report-sheet.component';
import { getEntryTitle } from '../../utils/entry-title.util';
import { styles } from './shared-detail.style';
import {
  type SharedDetailViewModel,
  useSharedDetailViewModel,
} from './shared-detail.view-model';

interface EntryDetailProps {
  entry: SharedEntry;
  /** Follows the codes, so that a late failure does not move them. */
  errorNotice: ReactNode;
}

export function EntryDetail({
  entry,
  errorNotice,
}: EntryDetailProps): ReactNode {
  const { t } = useTranslation();
  const viewModel = useSharedDetailViewModel(entry);
  const distanceText = useDistanceText(entry);
  const reportButton = viewModel.canReport && (
    <TextButton
      label={t('hub.report.open')}
      color="danger"
      onPress={() => viewModel.setIsReportSheetVisible(true)}
    />
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('hub.detail.title')} action={reportButton} />
      }
      footer={<EntryActions entry={entry} viewModel={viewModel} />}
    >
      {entry.status === 'hidden' && (
        <Notice
          icon="eye-off-outline"
          tone="warning"
          message={t('hub.ownEntry.hidden')}
        />
      )}
      <DetailHeader title={getEntryTitle(entry)} subtitle={entry.unitInfo}>
        {distanceText !== null && (
          <Badge icon="navigate" label={distanceText} />
        )}
        <ConfirmationBadge entry={entry} variant="count" />
        {entry.confirmedByMe && (
          <Badge
            icon="thumbs-up"
            tone="success"
            label={t('hub.detail.confirmedByMe')}
          />
        )}
        {entry.reportedByMe && (
          <Badge
            icon="flag"
            tone="danger"
            label={t('hub.detail.reportedByMe')}
          />
        )}
      </DetailHeader>
      {entry.gateCode === '' ? (
        <Notice icon="keypad-outline" message={t('common.noGateCode')} />
      ) : (
        <CodeCard code={entry.gateCode} />
      )}
      <CodeList codes={entry.extraCodes} />
      {errorNotice}
      <NoteCard
        icon="walk-outline"
        title={t('common.instructions')}
        text={entry.instructions}
      />
      <ContributorCard entry={entry} />
      {viewModel.isReportSheetVisible && (
        <ReportSheet
          entryId={entry.id}
          onClose={() => viewModel.setIsReportSheetVisible(false)}
        />
      )}
    </ScrollScreen>
  );
}

interface EntryActionsProps {
  entry: SharedEntry;
  viewModel: SharedDetailViewModel;
}

function EntryActions({ entry, viewModel }: EntryActionsProps): ReactNode {
  const { t } = useTranslation();
  const openButton = viewModel.openSavedAddress && (
    <Button
      label={t('hub.detail.openSaved')}
      icon="bookmark"
      variant="secondary"
      onPress={viewModel.openSavedAddress}
    />
  );
  if (entry.isOwn) {
    return (
      <>
        <NavigateButton destination={entry} />
        {openButton}
      </>
    );
  }
  return (
    <>
      <View style={styles.actionRow}>
        <NavigateButton
          destination={entry}
          variant="secondary"
          style={styles.action}
        />
        <Button
          label={t('hub.detail.confirm')}
          icon={
            entry.confirmedByMe
              ? 'checkmark-circle'
              : 'checkmark-circle-outline'
          }
          variant={entry.confirmedByMe ? 'secondary' : 'primary'}
          isLoading={viewModel.isConfirming}
          onPress={viewModel.confirmEntry}
          style={styles.action}
        />
      </View>
      {openButton ?? (
        <Button
          label={t('hub.detail.save')}
          icon="bookmark-outline"
          variant="secondary"
          onPress={viewModel.saveCopy}
        />
      )}
    </>
  );
}
