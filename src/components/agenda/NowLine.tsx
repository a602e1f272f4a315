import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colorTokens } from '@/design/tokens';
import { getTimePart, type LocalDateTime } from '@/domain/dates';
import { TimeRow } from './TimeRow';

interface NowLineProps {
  now: LocalDateTime;
}

export function NowLine({ now }: NowLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TimeRow time={getTimePart(now)} color="danger">
      <View accessible role="separator" aria-label={t('agenda.now')} style={styles.line} />
    </TimeRow>
  );
}

const styles = StyleSheet.create({
  line: { height: 2, borderRadius: 1, backgroundColor: colorTokens.danger },
});
