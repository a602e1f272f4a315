import type { ReactElement } from 'react';
import { OwnerEditor } from '@/components/owners/OwnerEditor';

export default function NewOwnerRoute(): ReactElement {
  return <OwnerEditor />;
}
