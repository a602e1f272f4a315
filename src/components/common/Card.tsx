import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colorTokens, radiusTokens, shadowTokens, spaceTokens } from '@/design/tokens';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  return <View style={[cardStyles.surface, cardStyles.content, style]}>{children}</View>;
}

export const cardStyles = StyleSheet.create({
  surface: {
    borderRadius: radiusTokens.card,
    backgroundColor: colorTokens.surface,
    boxShadow: shadowTokens.card,
  },
  dark: { borderRadius: radiusTokens.card, backgroundColor: colorTokens.primaryDark },
  darkHeader: {
    paddingHorizontal: spaceTokens.lg,
    paddingVertical: spaceTokens.md,
    borderBottomWidth: 1,
    borderColor: colorTokens.dividerOnDark,
  },
  /** A tinted area on a white surface. */
  inset: { borderRadius: radiusTokens.card, backgroundColor: colorTokens.background },
  content: { padding: spaceTokens.lg, gap: spaceTokens.md },
});
