import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colorTokens, spaceTokens, type ColorName } from '@/design/tokens';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Grid } from './Grid';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
  accessory?: ReactNode;
  onPress?: () => void;
}

interface FigureStripProps {
  figures: Figure[];
  isOnDark?: boolean;
}

export function FigureStrip({ figures, isOnDark }: FigureStripProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const divider = {
    borderLeftWidth: 1,
    borderColor: isOnDark ? colorTokens.dividerOnDark : colorTokens.divider,
  };

  return (
    <View style={!isOnDark && cardStyles.inset}>
      <Grid minCellWidth={84} gap="none">
        {figures.map(({ label, value, color, accessory, onPress }, index) => {
          const style = [styles.figure, index > 0 && !hasLargeText && divider];
          const content = (
            <>
              <Row gap="xs" wrap justify="center">
                <AppText
                  variant={isOnDark ? 'heading' : 'rowTitle'}
                  color={color ?? (isOnDark ? 'surface' : 'text')}
                  isCentered
                >
                  {value}
                </AppText>
                {accessory}
              </Row>
              <AppText variant="caption" color={isOnDark ? 'textOnDark' : 'neutral'} isCentered>
                {label}
              </AppText>
            </>
          );
          if (!onPress)
            return (
              <View key={label} style={style}>
                {content}
              </View>
            );
          return (
            <Touchable key={label} label={`${label}: ${value}`} onPress={onPress} style={style}>
              {content}
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, justifyContent: 'center', marginVertical: spaceTokens.sm, padding: 2 },
});
