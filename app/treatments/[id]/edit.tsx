import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { TreatmentEditor } from '@/components/treatments/TreatmentEditor';
import { useTreatmentOverviewQuery } from '@/hooks/treatments';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditTreatmentRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useTreatmentOverviewQuery(useRouteId());
  return (
    <RecordLoader title={t('treatments.edit')} query={query}>
      {({ treatment }) => <TreatmentEditor petId={treatment.petId} treatment={treatment} />}
    </RecordLoader>
  );
}
