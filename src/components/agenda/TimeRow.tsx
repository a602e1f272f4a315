import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spaceTokens, type ColorName } from '@/design/tokens';
import type { LocalTime } from '@/domain/dates';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface TimeRowProps {
  time: LocalTime;
  color?: ColorName;
  caption?: string;
  children: ReactNode;
}

/** An agenda row. Its time sits beside the content, or above it when the text is large. */
export function TimeRow({ time, color, caption, children }: TimeRowProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.row, !isStacked && styles.sideBySide]}>
      <View
        style={
          isStacked
            ? styles.timeAbove
            : [styles.timeBeside, caption ? styles.alignedTop : styles.centered]
        }
      >
        <AppText variant={caption ? 'emphasis' : 'label'} color={color}>
          {time}
        </AppText>
        {!!caption && <AppText variant="caption">{caption}</AppText>}
      </View>
      <View style={!isStacked && styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spaceTokens.xs, paddingBottom: 10 },
  sideBySide: { flexDirection: 'row' },
  timeAbove: { flexDirection: 'row', alignItems: 'baseline', gap: spaceTokens.sm },
  timeBeside: { minWidth: 52 },
  alignedTop: { paddingTop: spaceTokens.md },
  centered: { justifyContent: 'center' },
  content: { flex: 1, justifyContent: 'center' },
});
