import { useState } from 'react';

interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The visibility of a sheet, a dialog or an optional group of fields. */
export function useDisclosure(isInitiallyOpen = false): Disclosure {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
