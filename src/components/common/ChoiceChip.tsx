import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radiusTokens, sizeTokens, spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { selectionStyles } from './selectionStyles';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that performs an action and keeps no selection. */
  isSelected?: boolean;
  testID?: string;
}

export function ChoiceChip({ label, onPress, isSelected, testID }: ChoiceChipProps): ReactElement {
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      style={[selectionStyles.option, styles.chip, isSelected && selectionStyles.selected]}
    >
      <AppText
        variant={isSelected ? 'emphasis' : 'body'}
        color={isSelected ? 'primary' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minWidth: sizeTokens.touchTarget,
    paddingHorizontal: spaceTokens.md,
    paddingVertical: spaceTokens.xs,
    borderRadius: radiusTokens.sheet,
  },
  label: { fontSize: 14 },
});
