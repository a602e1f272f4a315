import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/common/SectionHeading';
import { spaceTokens } from '@/design/tokens';
import type { ReminderSection } from '@/domain/reminders';
import { useReminderCountQuery } from '@/hooks/reminders';
import { appendCount } from '@/i18n/listFormats';

interface ReminderHeadingProps {
  section: ReminderSection;
  petId?: string;
  isFirst: boolean;
}

export function ReminderHeading({ section, petId, isFirst }: ReminderHeadingProps): ReactElement {
  const { t } = useTranslation();
  const counts = {
    overdue: useReminderCountQuery('overdue', petId).data,
    today: useReminderCountQuery('today', petId).data,
    upcoming: undefined,
  };
  const isOverdue = section === 'overdue';

  return (
    <View style={!isFirst && styles.spaced}>
      <SectionHeading
        title={appendCount(t(`reminders.sections.${section}`), counts[section])}
        color={isOverdue ? 'danger' : undefined}
        action={
          isOverdue && !petId
            ? {
                label: t('reminders.notifyAll'),
                onPress: () => router.navigate('/overdue-messages'),
              }
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: spaceTokens.lg } });
