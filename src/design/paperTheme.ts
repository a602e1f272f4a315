import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colorTokens, fontFamilies } from './tokens';

const { primary, primarySoft, surface, text, neutral } = colorTokens;

// Paper's Babel plugin cannot resolve the name `MD3LightTheme`, and would bundle every component.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary,
    primaryContainer: primarySoft,
    onPrimaryContainer: primary,
    secondary: primary,
    secondaryContainer: primarySoft,
    onSecondaryContainer: primary,
    background: colorTokens.background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: colorTokens.divider,
    onSurfaceVariant: neutral,
    error: colorTokens.danger,
    outline: colorTokens.outline,
    outlineVariant: colorTokens.divider,
    backdrop: colorTokens.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};
