import { StyleSheet } from 'react-native';
import { colorTokens, sizeTokens } from '@/design/tokens';

/** Shared by chips and tiles. */
export const selectionStyles = StyleSheet.create({
  option: {
    minHeight: sizeTokens.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colorTokens.divider,
    backgroundColor: colorTokens.surface,
  },
  selected: { borderColor: colorTokens.primary, backgroundColor: colorTokens.primarySoft },
});
