import { type ReactNode, useState } from 'react';
import {
  type IconName,
  ListRow,
  OptionSheet,
  type SheetOption,
} from '../../../shared/components';

interface OptionRowProps<Value> {
  icon: IconName;
  label: string;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens the others in a sheet. */
export function OptionRow<Value>({
  icon,
  label,
  ...selectionProps
}: OptionRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { options, value } = selectionProps;
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...selectionProps}
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
