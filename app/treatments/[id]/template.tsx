import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ProGate } from '@/components/plans/ProGate';
import { TemplateEditor } from '@/components/treatments/TemplateEditor';
import { useTreatmentOverviewQuery } from '@/hooks/treatments';
import { useRouteId } from '@/hooks/useRouteParams';

export default function TemplateFromTreatmentRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useTreatmentOverviewQuery(useRouteId());
  return (
    <ProGate feature="templates">
      <RecordLoader title={t('templates.new')} query={query}>
        {({ treatment: { diagnosis, medications } }) => (
          <TemplateEditor template={{ name: diagnosis, diagnosis, medications }} />
        )}
      </RecordLoader>
    </ProGate>
  );
}
