import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CareEditor } from '@/components/care/CareEditor';
import { RecordLoader } from '@/components/common/RecordLoader';
import { useCareRecordQuery } from '@/hooks/careRecords';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditCareRecordRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useCareRecordQuery(useRouteId());
  return (
    <RecordLoader title={t('care.edit')} query={query}>
      {(record) => <CareEditor petId={record.petId} record={record} />}
    </RecordLoader>
  );
}
