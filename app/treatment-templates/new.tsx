import type { ReactElement } from 'react';
import { ProGate } from '@/components/plans/ProGate';
import { TemplateEditor } from '@/components/treatments/TemplateEditor';

export default function NewTemplateRoute(): ReactElement {
  return (
    <ProGate feature="templates">
      <TemplateEditor template={{}} />
    </ProGate>
  );
}
