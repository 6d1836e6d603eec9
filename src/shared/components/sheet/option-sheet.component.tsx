import type { ReactNode } from 'react';
import { Icon, type IconName } from '../base/icon.component';
import { Touchable } from '../button/touchable.component';
import { ListGroup } from '../list/list-group.component';
import { RowLayout } from '../list/list-row.component';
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
        {options.map(({ value: optionValue, ...textProps }) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={textProps.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onSelect(optionValue);
                sheetProps.onClose();
              }}
            >
              <RowLayout {...textProps}>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'switchTrack'}
                />
              </RowLayout>
            </Touchable>
          );
        })}
      </ListGroup>
      {children}
    </Sheet>
  );
}
