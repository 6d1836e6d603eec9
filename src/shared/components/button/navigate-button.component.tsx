import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/services/services.context';
import type { Coordinates } from '../../geo';
import { showToast } from '../feedback/toast.component';
import { Button, type ButtonProps } from './button.component';

interface NavigateButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  destination: Coordinates;
}

export function NavigateButton({
  destination,
  ...buttonProps
}: NavigateButtonProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();

  function openDirections(): void {
    links
      .openDirections({ lat: destination.lat, lng: destination.lng })
      .catch(() => showToast(t('common.noMapApp'), 'error'));
  }

  return (
    <Button
      label={t('common.navigate')}
      icon="navigate"
      onPress={openDirections}
      {...buttonProps}
    />
  );
}
