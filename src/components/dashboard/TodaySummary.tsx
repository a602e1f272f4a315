import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { FigureStrip } from '@/components/common/FigureStrip';
import { openTab } from '@/components/common/openTab';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { joinDetails } from '@/i18n/listFormats';
import type { DashboardOverview } from '@/services/overviews';
import { ProgressRing } from './ProgressRing';

interface TodaySummaryProps {
  overview: DashboardOverview;
}

export function TodaySummary({ overview }: TodaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { overdueCount, dueTodayCount, petCount } = overview;
  const { attendedCount, pendingCount } = overview.todayTotals;
  const appointmentCount = attendedCount + pendingCount;
  const countLabel = t('dashboard.appointmentsToday', { count: appointmentCount });
  const breakdown = joinDetails([
    t('dashboard.attendedCount', { count: attendedCount }),
    t('dashboard.pendingCount', { count: pendingCount }),
  ]);

  return (
    <View style={cardStyles.dark}>
      <Touchable
        label={`${appointmentCount} ${countLabel}, ${breakdown}`}
        onPress={() => openTab('/agenda')}
        style={[cardStyles.darkHeader, styles.appointments]}
      >
        <Column fill>
          <Row wrap align="baseline">
            <AppText variant="title" color="surface" style={styles.count}>
              {appointmentCount}
            </AppText>
            <AppText variant="rowTitle" color="surface">
              {countLabel}
            </AppText>
          </Row>
          <AppText variant="caption" color="textOnDark">
            {appointmentCount > 0 ? breakdown : t('dashboard.freeDay')}
          </AppText>
        </Column>
        {appointmentCount > 0 && (
          <ProgressRing doneCount={attendedCount} totalCount={appointmentCount} />
        )}
      </Touchable>
      <FigureStrip
        isOnDark
        figures={[
          {
            label: t('reminders.sections.overdue'),
            value: String(overdueCount),
            color: overdueCount > 0 ? 'dangerOnDark' : undefined,
            onPress: () => openTab('/reminders', { section: 'overdue' }),
          },
          {
            label: t('dashboard.dueToday'),
            value: String(dueTodayCount),
            onPress: () => openTab('/reminders', { section: 'today' }),
          },
          { label: t('pets.title'), value: String(petCount), onPress: () => openTab('/pets') },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  appointments: { flexDirection: 'row', alignItems: 'center' },
  count: { fontSize: 32, lineHeight: 38 },
});
