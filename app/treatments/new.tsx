import type { ReactElement } from 'react';
import { TreatmentEditor } from '@/components/treatments/TreatmentEditor';
import { useRoutePetId } from '@/hooks/useRouteParams';

export default function NewTreatmentRoute(): ReactElement {
  return <TreatmentEditor petId={useRoutePetId()} />;
}
