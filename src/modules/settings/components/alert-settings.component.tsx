import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SwitchRow } from '../../../shared/components';
import { formatAlertDistance } from '../../alert/utils/alert-distance.util';
import { AlertDistanceSheet } from '../../alert/components/alert-distance-sheet.component';
import type { Settings } from '../store/settings.slice';

interface AlertSettingsProps {
  settings: Settings;
  isTesting: boolean;
  onChange: (changes: Partial<Settings>) => void;
  onTest: () => void;
}

export function AlertSettings({
  settings,
  isTesting,
  onChange,
  onTest,
}: AlertSettingsProps): ReactNode {
  const { t } = useTranslation();
  const [isDistanceSheetVisible, setIsDistanceSheetVisible] = useState(false);
  return (
    <>
      <ListGroup
        title={t('settings.alerts.title')}
        footnote={t(`settings.alerts.accuracy.${settings.units}`)}
      >
        <ListRow
          icon="radio-outline"
          label={t('settings.alerts.distance')}
          value={formatAlertDistance(
            settings.defaultAlertFt,
            settings.units,
            t,
          )}
          onPress={() => setIsDistanceSheetVisible(true)}
        />
        <SwitchRow
          icon="volume-high-outline"
          label={t('settings.alerts.voice')}
          value={settings.voiceEnabled}
          onChange={voiceEnabled => onChange({ voiceEnabled })}
        />
        {settings.voiceEnabled && (
          <SwitchRow
            icon="volume-mute-outline"
            label={t('settings.alerts.speakWhenSilenced')}
            value={settings.speakWhenSilenced}
            onChange={speakWhenSilenced => onChange({ speakWhenSilenced })}
          />
        )}
        <SwitchRow
          icon="layers-outline"
          label={t('settings.alerts.background')}
          description={t('settings.alerts.backgroundDescription')}
          value={settings.backgroundAlerts}
          onChange={backgroundAlerts => onChange({ backgroundAlerts })}
        />
        <ListRow
          icon="play-circle-outline"
          color="link"
          label={t('settings.alerts.test')}
          hasChevron={false}
          isLoading={isTesting}
          onPress={onTest}
        />
      </ListGroup>
      <AlertDistanceSheet
        isVisible={isDistanceSheetVisible}
        value={settings.defaultAlertFt}
        onSelect={defaultAlertFt => onChange({ defaultAlertFt })}
        onClose={() => setIsDistanceSheetVisible(false)}
      />
    </>
  );
}
