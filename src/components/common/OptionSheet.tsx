import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Selects one of `values`, then closes. */
export function OptionSheet<Value extends string | number>({
  title,
  subtitle,
  values,
  selectedValue,
  getLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      <View role="radiogroup">
        {values.map((value) => (
          <OptionRow
            key={value}
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
