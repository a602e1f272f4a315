import { StyleSheet } from 'react-native';
import { colorTokens, radiusTokens, sizeTokens, spaceTokens, textTokens } from '@/design/tokens';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizeTokens.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaceTokens.xs,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colorTokens.outline,
    borderRadius: radiusTokens.field,
    backgroundColor: colorTokens.surface,
  },
  focused: { borderColor: colorTokens.primary, boxShadow: `0 0 0 3px ${colorTokens.primarySoft}` },
  invalid: { borderColor: colorTokens.danger },
  // No `lineHeight`: iOS misaligns a single-line input that has one. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizeTokens.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spaceTokens.md,
    fontFamily: textTokens.input.fontFamily,
    fontSize: textTokens.input.fontSize,
    color: colorTokens.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
