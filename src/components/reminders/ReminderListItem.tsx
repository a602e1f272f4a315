import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { IconBadge } from '@/components/common/IconBadge';
import { listRowStyles } from '@/components/common/ListRow';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import type { ReminderRow } from '@/database/reminderSections';
import { CARE_APPEARANCES, type Appearance } from '@/design/icons';
import { spaceTokens } from '@/design/tokens';
import { useToday } from '@/hooks/useClock';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDueDate } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';
import { formatRepetition } from '@/i18n/numberFormats';

interface ReminderListItemProps {
  reminder: ReminderRow;
  showsPet: boolean;
  onComplete: () => void;
  onSendMessage: () => void;
}

export function ReminderListItem({
  reminder,
  showsPet,
  onComplete,
  onSendMessage,
}: ReminderListItemProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const {
    id,
    type,
    dueDate,
    intervalDays,
    treatmentDayIndex,
    medicationDurationDays,
    isRestDay,
    pet,
  } = reminder;
  const isOverdue = dueDate < today;
  const title = isRestDay ? t('reminders.restDay') : reminder.title;
  const appearance: Appearance = isRestDay
    ? { icon: 'pause', tone: 'neutral' }
    : CARE_APPEARANCES[type];
  const subject = `${title}, ${pet.name}`;

  const treatmentDay =
    treatmentDayIndex !== null &&
    medicationDurationDays !== null &&
    t('reminders.treatmentDay', { day: treatmentDayIndex + 1, dayCount: medicationDurationDays });
  const timing =
    dueDate === today
      ? treatmentDay || formatRepetition(intervalDays)
      : joinDetails([formatDueDate(dueDate, today), treatmentDay]);
  const details = joinDetails([
    isRestDay && reminder.title,
    showsPet && pet.name,
    showsPet && pet.ownerName,
    !pet.ownerPhone && t('owners.noPhone'),
  ]);

  return (
    <View style={isNarrow ? styles.stacked : styles.sideBySide}>
      <Touchable
        label={joinDetails([title, details, timing])}
        onPress={() => router.navigate(showsPet ? `/pets/${pet.id}` : `/reminders/${id}`)}
        style={[listRowStyles.row, styles.summary, !isNarrow && styles.fill]}
      >
        <IconBadge icon={appearance.icon} tone={isOverdue ? 'danger' : appearance.tone} size={38} />
        <Column fill>
          <AppText variant="emphasis">{title}</AppText>
          {details !== '' && (
            <AppText variant="caption" numberOfLines={3}>
              {details}
            </AppText>
          )}
          <AppText variant="label" color={isOverdue ? 'danger' : 'neutral'}>
            {timing}
          </AppText>
        </Column>
      </Touchable>
      <Row gap="none" justify="flex-end">
        <RoundButton
          label={t('reminders.editNamed', { subject })}
          icon="create-outline"
          color="neutral"
          background={null}
          onPress={() => router.navigate(`/reminders/${id}`)}
        />
        <RoundButton
          label={t('messages.sendTo', { name: pet.ownerName })}
          icon="logo-whatsapp"
          color={isRestDay || !pet.ownerPhone ? 'neutral' : 'success'}
          background={null}
          isDisabled={isRestDay || !pet.ownerPhone}
          onPress={onSendMessage}
        />
        <RoundButton
          label={t('reminders.completeNamed', { subject })}
          icon="checkmark"
          onPress={onComplete}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stacked: { paddingBottom: spaceTokens.sm },
  summary: { gap: 10 },
  fill: { flex: 1 },
});
