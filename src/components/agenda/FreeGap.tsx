import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { colorTokens, radiusTokens, spaceTokens } from '@/design/tokens';
import { getDatePart, getTimePart, type LocalDateTime } from '@/domain/dates';
import { formatDuration } from '@/i18n/numberFormats';
import { TimeRow } from './TimeRow';

interface FreeGapProps {
  start: LocalDateTime;
  durationMin: number;
}

export function FreeGap({ start, durationMin }: FreeGapProps): ReactElement {
  const { t } = useTranslation();
  const time = getTimePart(start);

  return (
    <TimeRow time={time} color="neutral">
      <Touchable
        label={t('agenda.bookAt', { time })}
        onPress={() =>
          router.navigate({
            pathname: '/appointments/new',
            params: { date: getDatePart(start), time },
          })
        }
        style={styles.gap}
      >
        <Row wrap justify="space-between">
          <AppText variant="caption">
            {t('agenda.freeGap', { duration: formatDuration(durationMin) })}
          </AppText>
          <AppText variant="label" color="primary">
            {t('agenda.bookGap')}
          </AppText>
        </Row>
      </Touchable>
    </TimeRow>
  );
}

const styles = StyleSheet.create({
  gap: {
    paddingHorizontal: 14,
    paddingVertical: spaceTokens.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colorTokens.outline,
    borderRadius: radiusTokens.field,
  },
});
