import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { TreatmentDetail } from '@/components/treatments/TreatmentDetail';
import { useTreatmentOverviewQuery } from '@/hooks/treatments';
import { useRouteId } from '@/hooks/useRouteParams';

export default function TreatmentDetailRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useTreatmentOverviewQuery(useRouteId());
  return (
    <RecordLoader title={t('treatments.treatment')} query={query}>
      {(overview) => <TreatmentDetail overview={overview} />}
    </RecordLoader>
  );
}
