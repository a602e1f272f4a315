import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Column } from '@/components/common/Column';
import { FilterBar } from '@/components/common/FilterBar';
import { HeaderPanel } from '@/components/common/HeaderPanel';
import { RoundButton } from '@/components/common/RoundButton';
import { TabTitle } from '@/components/common/TabTitle';
import { ReminderList } from '@/components/reminders/ReminderList';
import { REMINDER_SECTIONS } from '@/domain/reminders';

export default function RemindersRoute(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ section?: string }>();
  const section = REMINDER_SECTIONS.find((name) => name === parameters.section);

  return (
    <Column fill>
      <HeaderPanel>
        <TabTitle
          title={t('common.tabs.reminders')}
          action={
            <RoundButton
              label={t('common.add.reminder.label')}
              icon="add"
              color="surface"
              background="primary"
              onPress={() => router.navigate('/reminders/new')}
            />
          }
        />
      </HeaderPanel>
      <FilterBar>
        <ChoiceChip
          label={t('reminders.all')}
          isSelected={!section}
          onPress={() => router.setParams({ section: '' })}
        />
        {REMINDER_SECTIONS.map((name) => (
          <ChoiceChip
            key={name}
            label={t(`reminders.sections.${name}`)}
            isSelected={name === section}
            onPress={() => router.setParams({ section: name })}
          />
        ))}
      </FilterBar>
      <ReminderList section={section} />
    </Column>
  );
}
