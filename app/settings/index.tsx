import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { StackScreen } from '@/components/common/StackScreen';
import { EraseDataButton } from '@/components/settings/EraseDataButton';
import { InactiveDaysSheet } from '@/components/settings/InactiveDaysSheet';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { RegionSheet } from '@/components/settings/RegionSheet';
import { useBackupAge } from '@/hooks/backup';
import { openPaywall, usePlanName } from '@/hooks/plan';
import { useSettings } from '@/hooks/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeRegion } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const planName = usePlanName();
  const backupAge = useBackupAge();
  const regionSheet = useDisclosure();
  const inactiveDaysSheet = useDisclosure();

  return (
    <StackScreen title={t('settings.title')}>
      <Section title={t('settings.practice.title')}>
        <RowGroup>
          <ListRow
            title={t('settings.practice.row')}
            caption={joinDetails([
              settings.practiceName,
              t('settings.hoursValue', { ...settings }),
            ])}
            onPress={() => router.navigate('/settings/practice')}
          />
          <ListRow
            title={t('settings.region.title')}
            caption={describeRegion(settings.region)}
            onPress={regionSheet.open}
          />
          <ListRow title={t('settings.plan')} caption={planName} onPress={openPaywall} />
        </RowGroup>
      </Section>
      <NotificationSettings />
      <Section title={t('messages.whatsApp')}>
        <RowGroup>
          <ListRow
            title={t('messages.title')}
            caption={t('more.messagesCaption')}
            onPress={() => router.navigate('/message-templates')}
          />
          <ListRow
            title={t('sendList.campaign.title')}
            caption={t('settings.inactivePeriod', {
              period: t('units.days', { count: settings.inactiveDays }),
            })}
            onPress={inactiveDaysSheet.open}
          />
        </RowGroup>
      </Section>
      <Section title={t('more.data')}>
        <RowGroup>
          <ListRow
            title={t('backup.title')}
            caption={backupAge.description}
            onPress={() => router.navigate('/backup')}
          />
        </RowGroup>
        <Notice icon="lock-closed-outline" message={t('settings.privacy')} />
        <EraseDataButton />
      </Section>
      <AppText variant="caption" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
      {regionSheet.isOpen && <RegionSheet onClose={regionSheet.close} />}
      {inactiveDaysSheet.isOpen && <InactiveDaysSheet onClose={inactiveDaysSheet.close} />}
    </StackScreen>
  );
}
