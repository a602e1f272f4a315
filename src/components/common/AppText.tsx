import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colorTokens, textTokens, type ColorName, type TextVariant } from '@/design/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'section'];

/** Already large, so they scale less than body text, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.2, heading: 1.5 };

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'neutral' : 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        textTokens[variant],
        { color: colorTokens[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
