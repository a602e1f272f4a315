import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colorTokens, radiusTokens, sizeTokens, spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <Row wrap gap="none" role="tablist" style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={getLabel(value)}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'surface' : 'neutral'}>
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radiusTokens.button, backgroundColor: colorTokens.neutralSoft },
  segment: {
    flexGrow: 1,
    minHeight: sizeTokens.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spaceTokens.xs,
    borderRadius: radiusTokens.button,
    borderWidth: 3,
    borderColor: colorTokens.neutralSoft,
  },
  selected: { backgroundColor: colorTokens.primary },
});
