import type { ReactNode } from 'react';
import { LinkButton } from '@/components/common/LinkButton';
import { useDisclosure } from '@/hooks/useDisclosure';

interface OptionalFieldsProps {
  label: string;
  isInitiallyOpen: boolean;
  children: ReactNode;
}

/** A link that reveals fields which most entries leave empty. */
export function OptionalFields({
  label,
  isInitiallyOpen,
  children,
}: OptionalFieldsProps): ReactNode {
  const { isOpen, open } = useDisclosure(isInitiallyOpen);
  return isOpen ? children : <LinkButton icon="add" label={label} onPress={open} />;
}
