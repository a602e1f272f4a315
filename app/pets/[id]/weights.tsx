import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { WeightHistory } from '@/components/weights/WeightHistory';
import { usePetQuery } from '@/hooks/pets';
import { useRouteId } from '@/hooks/useRouteParams';

export default function WeightHistoryRoute(): ReactElement {
  const { t } = useTranslation();
  const query = usePetQuery(useRouteId());
  return (
    <RecordLoader title={t('pets.fields.weight')} query={query}>
      {(pet) => <WeightHistory pet={pet} />}
    </RecordLoader>
  );
}
