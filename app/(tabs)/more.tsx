import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common/Column';
import { HeaderPanel } from '@/components/common/HeaderPanel';
import { MenuRow } from '@/components/common/MenuRow';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollBody } from '@/components/common/ScrollBody';
import { Section } from '@/components/common/Section';
import { TabTitle } from '@/components/common/TabTitle';
import { PracticeCard } from '@/components/settings/PracticeCard';
import { getMonthStart } from '@/domain/dates';
import { useMonthOverviewQuery } from '@/hooks/appointments';
import { useBackupAge } from '@/hooks/backup';
import { useInactiveOwnerCountQuery } from '@/hooks/recipients';
import { useSettings } from '@/hooks/settings';
import { useTreatmentTemplateListQuery } from '@/hooks/treatmentTemplates';
import { useToday } from '@/hooks/useClock';
import { joinDetails } from '@/i18n/listFormats';
import { formatPrice } from '@/i18n/numberFormats';

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation();
  const { region, inactiveDays } = useSettings();
  const today = useToday();
  const backupAge = useBackupAge();
  const { data: inactiveCount } = useInactiveOwnerCountQuery();
  const { data: templates } = useTreatmentTemplateListQuery();
  const monthTotals = useMonthOverviewQuery(getMonthStart(today)).data?.totals;

  const campaignCaption =
    inactiveCount === undefined
      ? null
      : t('more.inactiveCount', {
          count: inactiveCount,
          period: t('units.days', { count: inactiveDays }),
        });
  const monthCaption =
    monthTotals &&
    joinDetails([
      t('dashboard.attendedCount', { count: monthTotals.attendedCount }),
      monthTotals.paidMinorUnits > 0 && formatPrice(monthTotals.paidMinorUnits, region),
    ]);

  return (
    <Column fill>
      <HeaderPanel>
        <TabTitle title={t('common.tabs.more')} />
      </HeaderPanel>
      <ScrollBody>
        <PracticeCard />
        <Section title={t('more.tools')}>
          <RowGroup>
            <MenuRow
              title={t('sendList.campaign.title')}
              caption={campaignCaption}
              icon="megaphone-outline"
              tone="success"
              onPress={() => router.navigate('/campaign')}
            />
            <MenuRow
              title={t('plans.features.templates')}
              caption={templates && t('more.templateCount', { count: templates.length })}
              icon="pill"
              tone="accent"
              onPress={() => router.navigate('/treatment-templates')}
            />
            <MenuRow
              title={t('messages.title')}
              caption={t('more.messagesCaption')}
              icon="chatbubble-ellipses-outline"
              tone="info"
              onPress={() => router.navigate('/message-templates')}
            />
            <MenuRow
              title={t('summary.title')}
              caption={monthCaption}
              icon="bar-chart-outline"
              tone="primary"
              onPress={() => router.navigate('/summary')}
            />
          </RowGroup>
        </Section>
        <Section title={t('more.data')}>
          <RowGroup>
            <MenuRow
              title={t('backup.title')}
              caption={backupAge.description}
              captionColor={backupAge.isStale ? 'warning' : undefined}
              icon="shield-checkmark-outline"
              tone="warning"
              onPress={() => router.navigate('/backup')}
            />
            <MenuRow
              title={t('spreadsheets.title')}
              caption={t('more.importCaption')}
              icon="document-text-outline"
              tone="success"
              onPress={() => router.navigate('/import')}
            />
            <MenuRow
              title={t('settings.title')}
              caption={t('more.settingsCaption')}
              icon="settings-outline"
              tone="primary"
              onPress={() => router.navigate('/settings')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Column>
  );
}
