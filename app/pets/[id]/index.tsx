import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { PetRecord } from '@/components/petRecord/PetRecord';
import { usePetOverviewQuery } from '@/hooks/pets';
import { useRouteId } from '@/hooks/useRouteParams';

export default function PetDetailRoute(): ReactElement {
  const { t } = useTranslation();
  const query = usePetOverviewQuery(useRouteId());
  return (
    <RecordLoader title={t('pets.pet')} query={query}>
      {(overview) => <PetRecord overview={overview} />}
    </RecordLoader>
  );
}
