import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { OwnerRecord } from '@/components/owners/OwnerRecord';
import { useOwnerOverviewQuery } from '@/hooks/owners';
import { useRouteId } from '@/hooks/useRouteParams';

export default function OwnerDetailRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnerOverviewQuery(useRouteId());
  return (
    <RecordLoader title={t('owners.owner')} query={query}>
      {(overview) => <OwnerRecord overview={overview} />}
    </RecordLoader>
  );
}
