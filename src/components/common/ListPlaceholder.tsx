import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colorTokens, radiusTokens } from '@/design/tokens';
import { Column } from './Column';
import { listRowStyles } from './ListRow';
import { RowGroup } from './RowGroup';

const LINE_WIDTHS = ['45%', '60%', '38%', '52%'] as const;

export function ListPlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={listRowStyles.row}>
            <View style={[styles.block, styles.avatar]} />
            <Column fill gap="sm">
              <View style={[styles.block, { width }]} />
              <View style={styles.block} />
            </Column>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    width: '75%',
    height: 12,
    borderRadius: radiusTokens.button,
    backgroundColor: colorTokens.neutralSoft,
  },
  avatar: { width: 52, height: 52 },
});
