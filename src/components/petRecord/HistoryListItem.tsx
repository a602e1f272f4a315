import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { IconBadge } from '@/components/common/IconBadge';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import type { HistoryEntry } from '@/database/petHistory';
import { colorTokens, spaceTokens } from '@/design/tokens';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { findRelativeDayName, formatDate } from '@/i18n/dateFormats';
import { describeHistoryEntry } from './describeHistoryEntry';

interface HistoryListItemProps {
  entry: HistoryEntry;
  isLast: boolean;
}

export function HistoryListItem({ entry, isLast }: HistoryListItemProps): ReactElement {
  const today = useToday();
  const { title, caption, appearance, route } = describeHistoryEntry(
    entry,
    useSettings().region,
    today,
  );
  const date = findRelativeDayName(entry.date, today) ?? formatDate(entry.date);

  return (
    <Row gap="md" align="stretch">
      <Column align="center" gap="sm" style={styles.rail}>
        <IconBadge {...appearance} size={36} />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Touchable
        label={[title, date, caption].join(', ')}
        testID="history.entry"
        onPress={() => router.navigate(route)}
        style={[cardStyles.surface, styles.card]}
      >
        <Row wrap lineGap="none" justify="space-between">
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="caption">{date}</AppText>
        </Row>
        <AppText variant="caption" numberOfLines={3}>
          {caption}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: spaceTokens.md },
  line: { flex: 1, width: 2, backgroundColor: colorTokens.divider },
  card: { flex: 1, gap: 2, marginBottom: 10, paddingHorizontal: 14, paddingVertical: 11 },
});
