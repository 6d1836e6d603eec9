import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../settings/store/settings.selector';
import {
  ALERT_DISTANCES_FT,
  type AlertDistanceFt,
  formatAlertDistance,
} from '../utils/alert-distance.util';

interface AlertDistanceSheetProps {
  isVisible: boolean;
  /** Null stands for the default distance. */
  value: AlertDistanceFt | null;
  onSelect: (distanceFt: AlertDistanceFt) => void;
  /** When present, the sheet also offers the default distance. */
  onSelectDefault?: () => void;
  onClose: () => void;
}

export function AlertDistanceSheet({
  onSelect,
  onSelectDefault,
  ...sheetProps
}: AlertDistanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { units, defaultAlertFt } = useAppSelector(selectSettings);
  const options: SheetOption<AlertDistanceFt | null>[] = ALERT_DISTANCES_FT.map(
    value => ({ value, label: formatAlertDistance(value, units, t) }),
  );
  const defaultOption = {
    value: null,
    label: t('alert.distance.default', {
      distance: formatAlertDistance(defaultAlertFt, units, t),
    }),
  };
  return (
    <OptionSheet
      {...sheetProps}
      title={t('alert.distance.title')}
      message={t('alert.distance.message')}
      options={onSelectDefault ? [defaultOption, ...options] : options}
      onSelect={distanceFt =>
        distanceFt === null ? onSelectDefault?.() : onSelect(distanceFt)
      }
    />
  );
}
