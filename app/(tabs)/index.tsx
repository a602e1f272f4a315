import type { ReactElement } from 'react';
import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { Column } from '@/components/common/Column';
import { QueryContent } from '@/components/common/QueryContent';
import { ScrollBody } from '@/components/common/ScrollBody';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { NotificationBanner } from '@/components/dashboard/NotificationBanner';
import { QuickActions } from '@/components/dashboard/QuickActions';
import { TodaySummary } from '@/components/dashboard/TodaySummary';
import { UpcomingAppointments } from '@/components/dashboard/UpcomingAppointments';
import { FirstPetState } from '@/components/pets/FirstPetState';
import { useDashboardQuery } from '@/hooks/appointments';

export default function DashboardRoute(): ReactElement {
  const query = useDashboardQuery();

  return (
    <Column fill>
      <DashboardHeader />
      <ScrollBody>
        <QueryContent query={query}>
          {(overview) => (
            <>
              <TodaySummary overview={overview} />
              <QuickActions />
              <NotificationBanner />
              <BackupPrompt />
              {overview.petCount > 0 ? (
                <UpcomingAppointments appointments={overview.upcomingAppointments} />
              ) : (
                <FirstPetState isCompact />
              )}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Column>
  );
}
