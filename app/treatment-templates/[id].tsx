import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ProGate } from '@/components/plans/ProGate';
import { TemplateEditor } from '@/components/treatments/TemplateEditor';
import { useTreatmentTemplateQuery } from '@/hooks/treatmentTemplates';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditTemplateRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useTreatmentTemplateQuery(useRouteId());
  return (
    <ProGate feature="templates">
      <RecordLoader title={t('templates.edit')} query={query}>
        {(template) => <TemplateEditor template={template} />}
      </RecordLoader>
    </ProGate>
  );
}
