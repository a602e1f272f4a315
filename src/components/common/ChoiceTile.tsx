import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radiusTokens, spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { selectionStyles } from './selectionStyles';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** The icon or artwork above the label. */
  children: ReactNode;
}

export function ChoiceTile({
  label,
  role,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[selectionStyles.option, styles.tile, isSelected && selectionStyles.selected]}
    >
      {children}
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={isSelected ? 'primary' : 'text'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spaceTokens.xs, paddingVertical: 10, borderRadius: radiusTokens.field },
});
