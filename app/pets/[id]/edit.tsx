import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { PetEditor } from '@/components/pets/PetEditor';
import { usePetQuery } from '@/hooks/pets';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditPetRoute(): ReactElement {
  const { t } = useTranslation();
  const query = usePetQuery(useRouteId());
  return (
    <RecordLoader title={t('pets.edit')} query={query}>
      {(pet) => <PetEditor pet={pet} />}
    </RecordLoader>
  );
}
