import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { OwnerEditor } from '@/components/owners/OwnerEditor';
import { useOwnerQuery } from '@/hooks/owners';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditOwnerRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnerQuery(useRouteId());
  return (
    <RecordLoader title={t('owners.edit')} query={query}>
      {(owner) => <OwnerEditor owner={owner} />}
    </RecordLoader>
  );
}
