import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextButton } from '../../../../../shared/components';

interface DeleteButtonProps {
  isShared: boolean;
  onConfirm: () => void;
}

export function DeleteButton({
  isShared,
  onConfirm,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label={t('address.editor.delete')}
        icon="trash-outline"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="trash-outline"
        tone="danger"
        title={t('address.editor.deleteTitle')}
        message={t(
          isShared
            ? 'address.editor.deleteSharedMessage'
            : 'address.editor.deleteMessage',
        )}
        confirmLabel={t('address.editor.confirmDelete')}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
