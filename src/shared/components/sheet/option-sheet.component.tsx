import type { ReactNode } from 'react';
import type { IconName } from '../base/icon.component';
import { ListGroup } from '../list/list-group.component';
import { RadioRow } from '../list/list-row.component';
import { Sheet, type SheetProps } from './sheet.component';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: SheetOption<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** A single choice. Selecting an option calls `onSelect`, then `onClose`. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, ...textProps }) => (
          <RadioRow
            key={textProps.label}
            isSelected={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              sheetProps.onClose();
            }}
            {...textProps}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
