import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colorTokens } from '@/design/tokens';
import type { DevLayoutProps } from '@dev/devHost';
import './phoneFrame.css';

const PANEL_MIN_WINDOW_WIDTH = 820;

/** A wide window shows the panel beside a phone-sized frame. A narrow one shows the app alone. */
export function BrowserLayout({ panel, children }: DevLayoutProps): ReactElement {
  const isWide = useWindowDimensions().width >= PANEL_MIN_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isWide && styles.desktop]}>
      <View id="phone-frame" style={isWide ? styles.frame : styles.fill}>
        {children}
      </View>
      {isWide && <View style={styles.frame}>{panel}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    backgroundColor: colorTokens.divider,
  },
  frame: {
    width: 390,
    height: '96%',
    maxHeight: 844,
    borderRadius: 28,
    overflow: 'hidden',
    backgroundColor: colorTokens.surface,
  },
});
