import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../button/icon-button.component';
import { TextField } from './text-field.component';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={placeholder}
      isLabelHidden
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
