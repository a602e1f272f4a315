import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CareEditor } from '@/components/care/CareEditor';
import { RecordLoader } from '@/components/common/RecordLoader';
import { usePetQuery } from '@/hooks/pets';
import { useRoutePetId } from '@/hooks/useRouteParams';

export default function NewCareRecordRoute(): ReactElement {
  const { t } = useTranslation();
  const query = usePetQuery(useRoutePetId());
  return (
    <RecordLoader title={t('care.new')} query={query}>
      {(pet) => <CareEditor petId={pet.id} />}
    </RecordLoader>
  );
}
