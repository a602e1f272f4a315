import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import { spaceTokens } from '@/design/tokens';
import type { RestorePreview } from '@/services/backup/restoreBackup';

interface CountComparisonProps {
  preview: RestorePreview;
}

/** Three columns share the dialog's width, so their text scales only this far. */
const MAX_FONT_SCALE = 1.1;

export function CountComparison({ preview }: CountComparisonProps): ReactElement {
  const { t } = useTranslation();
  const rows = [
    { name: '', current: t('backup.preview.current'), backup: t('backup.preview.backup') },
    ...preview.counts.map(({ tableName, currentCount, backupCount }) => ({
      name: t(`backup.preview.tables.${tableName}`),
      current: currentCount,
      backup: backupCount,
    })),
  ];

  return (
    <Column gap="sm" style={[cardStyles.inset, styles.table]}>
      {rows.map(({ name, current, backup }) => (
        <Row key={name} gap="none">
          <AppText
            variant="caption"
            color="text"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.count}>
            {current}
          </AppText>
          <AppText
            variant="label"
            color="primary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.count}
          >
            {backup}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { padding: spaceTokens.md, marginBottom: spaceTokens.sm },
  name: { flex: 1 },
  count: { minWidth: '25%', textAlign: 'right' },
});
