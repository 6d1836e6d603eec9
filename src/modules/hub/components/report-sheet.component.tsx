import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorNotice,
  type IconName,
  ListGroup,
  RadioRow,
  Sheet,
  showToast,
} from '../../../shared/components';
import { useReportEntry } from '../hooks/entry-queries.hook';
import type { ReportReason } from '../repositories/entry.repository';

interface ReportSheetProps {
  entryId: string;
  onClose: () => void;
}

const REASONS: { reason: ReportReason; icon: IconName }[] = [
  { reason: 'wrong', icon: 'close-circle-outline' },
  { reason: 'outdated', icon: 'time-outline' },
  { reason: 'abusive', icon: 'warning-outline' },
];

/** A report cannot be withdrawn, so choosing a reason does not send it. */
export function ReportSheet({ entryId, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(
    null,
  );
  const report = useReportEntry(entryId);

  function sendReport(reason: ReportReason): void {
    report.mutate(reason, {
      onSuccess: () => {
        onClose();
        showToast(t('hub.report.sent'));
      },
    });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('hub.report.title')}
      message={t('hub.report.message')}
    >
      <ListGroup>
        {REASONS.map(({ reason, icon }) => (
          <RadioRow
            key={reason}
            icon={icon}
            label={t(`hub.report.reasons.${reason}.label`)}
            description={t(`hub.report.reasons.${reason}.description`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      <ErrorNotice error={report.error} />
      <Button
        label={t('hub.report.send')}
        variant="danger"
        isDisabled={selectedReason === null}
        isLoading={report.isPending}
        onPress={() => selectedReason && sendReport(selectedReason)}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
