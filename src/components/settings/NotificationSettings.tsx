import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { NotificationBanner } from '@/components/dashboard/NotificationBanner';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { toHourTime } from '@/domain/dates';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useDependencies().systemSettings;
  const settings = useSettings();
  const update = useAsyncAction(useUpdateSettings());
  const hourSheet = useDisclosure();

  return (
    <Section title={t('settings.notifications.title')}>
      <NotificationBanner />
      <RowGroup>
        <ListRow
          title={t('notifications.channels.summary')}
          caption={t('settings.notifications.summaryTime', {
            time: toHourTime(settings.notifyHour),
          })}
          onPress={hourSheet.open}
        />
        <SwitchRow
          label={t('notifications.channels.appointments')}
          caption={t('settings.notifications.alertsCaption')}
          value={settings.hasAppointmentAlerts}
          onChange={(hasAppointmentAlerts) => update.run({ hasAppointmentAlerts })}
        />
        {openExactAlarmSettings && (
          <ListRow
            title={t('settings.notifications.exactAlarms')}
            caption={t('settings.notifications.exactAlarmsCaption')}
            onPress={openExactAlarmSettings}
          />
        )}
      </RowGroup>
      {hourSheet.isOpen && (
        <OptionSheet
          title={t('notifications.channels.summary')}
          values={HOURS}
          selectedValue={settings.notifyHour}
          getLabel={toHourTime}
          onSelect={(notifyHour) => update.run({ notifyHour })}
          onClose={hourSheet.close}
        />
      )}
    </Section>
  );
}
