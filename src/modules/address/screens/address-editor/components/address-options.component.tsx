import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  SwitchRow,
} from '../../../../../shared/components';
import { useAppSelector } from '../../../../../store/hooks';
import { formatAlertDistance } from '../../../../alert/utils/alert-distance.util';
import { AlertDistanceSheet } from '../../../../alert/components/alert-distance-sheet.component';
import { selectSettings } from '../../../../settings/store/settings.selector';
import type { AddressForm, AddressFormValues } from '../address-form.schema';

interface AddressOptionsProps {
  form: AddressForm;
  onSharedChange: (shared: boolean) => void;
}

export function AddressOptions({
  form,
  onSharedChange,
}: AddressOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { defaultAlertFt, units } = useAppSelector(selectSettings);
  const [isDistanceSheetVisible, setIsDistanceSheetVisible] = useState(false);
  const [alertEnabled, alertDistanceFt, shared] = useWatch({
    control: form.control,
    name: ['alertEnabled', 'alertDistanceFt', 'shared'],
  });
  const distance = formatAlertDistance(
    alertDistanceFt ?? defaultAlertFt,
    units,
    t,
  );

  function setAlertDistance(
    distanceFt: AddressFormValues['alertDistanceFt'],
  ): void {
    form.setValue('alertDistanceFt', distanceFt, { shouldDirty: true });
  }

  return (
    <>
      <ListGroup title={t('address.editor.options')}>
        <SwitchRow
          icon="notifications-outline"
          label={t('address.editor.alertEnabled')}
          value={alertEnabled}
          onChange={value =>
            form.setValue('alertEnabled', value, { shouldDirty: true })
          }
        />
        {alertEnabled && (
          <ListRow
            icon="radio-outline"
            label={t('address.editor.alertDistance')}
            value={
              alertDistanceFt === null
                ? t('address.editor.defaultDistance', { distance })
                : distance
            }
            onPress={() => setIsDistanceSheetVisible(true)}
          />
        )}
        <SwitchRow
          icon="people-outline"
          label={t('address.editor.share')}
          description={t('address.editor.shareDescription')}
          value={shared}
          onChange={onSharedChange}
        />
      </ListGroup>
      <AlertDistanceSheet
        isVisible={isDistanceSheetVisible}
        value={alertDistanceFt}
        onSelect={setAlertDistance}
        onSelectDefault={() => setAlertDistance(null)}
        onClose={() => setIsDistanceSheetVisible(false)}
      />
    </>
  );
}
