import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/components';
import { LANGUAGES } from '../../../shared/i18n';
import type { Settings } from '../store/settings.slice';
import { OptionRow } from './option-row.component';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const UNITS = ['imperial', 'metric'] as const;

interface DisplaySettingsProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function DisplaySettings({
  settings,
  onChange,
}: DisplaySettingsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.display')}>
      <OptionRow
        icon="language-outline"
        label={t('settings.language.label')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={settings.language}
        onSelect={language => onChange({ language })}
      />
      <OptionRow
        icon="contrast-outline"
        label={t('settings.appearance.label')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={settings.appearance}
        onSelect={appearance => onChange({ appearance })}
      />
      <OptionRow
        icon="speedometer-outline"
        label={t('settings.units.label')}
        options={UNITS.map(value => ({
          value,
          label: t(`settings.units.${value}`),
          description: t(`settings.units.${value}Description`),
        }))}
        value={settings.units}
        onSelect={units => onChange({ units })}
      />
    </ListGroup>
  );
}
