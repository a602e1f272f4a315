import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { LinkButton } from '@/components/common/LinkButton';
import { ListRow } from '@/components/common/ListRow';
import type { ReminderRow } from '@/database/reminderSections';
import { useToday } from '@/hooks/useClock';
import { formatShortDate } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';

interface ReminderGroupRowProps {
  firstReminder: ReminderRow;
  rowCount: number;
  isExpanded: boolean;
  onToggle: () => void;
  /** Set for an overdue group. */
  onCompleteAll?: () => void;
}

export function ReminderGroupRow({
  firstReminder,
  rowCount,
  isExpanded,
  onToggle,
  onCompleteAll,
}: ReminderGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { diagnosis, title, dueDate, pet } = firstReminder;
  const caption = joinDetails([
    pet.name,
    t('reminders.groupCaption', { rowCount, date: formatShortDate(dueDate, useToday()) }),
  ]);

  return (
    <>
      <ListRow
        title={diagnosis ?? title}
        caption={caption}
        leading={
          <IconBadge icon="layers-outline" tone={onCompleteAll ? 'danger' : 'accent'} size={38} />
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        onPress={onToggle}
      />
      {onCompleteAll && (
        <LinkButton
          icon="checkmark-done"
          label={t('reminders.completeAll')}
          onPress={onCompleteAll}
        />
      )}
    </>
  );
}
