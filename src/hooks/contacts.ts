import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { ContactPermission, PhoneContact } from '@/dependencies/contactReader';
import { useDependencies } from '@/dependencies/DependenciesContext';
import {
  importContacts,
  type ContactImportResult,
  type ImportableContact,
} from '@/services/contacts';
import { useForegroundEffect } from './useForegroundEffect';
import { useWrite, type Mutation } from './useWrite';

interface AddressBook {
  permission: ContactPermission;
  contacts: PhoneContact[];
}

interface AddressBookAccess {
  query: UseQueryResult<AddressBook>;
  requestAgain: () => void;
}

/** Prompts when it mounts. Closing the prompt returns to the foreground, which only rechecks. */
export function useAddressBook(): AddressBookAccess {
  const { contactReader } = useDependencies();
  const shouldPromptRef = useRef(true);

  async function loadAddressBook(): Promise<AddressBook> {
    const shouldPrompt = shouldPromptRef.current;
    shouldPromptRef.current = false;
    const permission = await (shouldPrompt
      ? contactReader.requestPermission()
      : contactReader.getPermission());
    const canRead = permission === 'granted' || permission === 'limited';
    return { permission, contacts: canRead ? await contactReader.listContacts() : [] };
  }

  const query = useQuery({ queryKey: ['contacts'], queryFn: loadAddressBook, gcTime: 0 });
  useForegroundEffect(() => query.refetch({ cancelRefetch: false }));

  function requestAgain(): void {
    shouldPromptRef.current = true;
    void query.refetch();
  }

  return { query, requestAgain };
}

export function useImportContacts(): Mutation<ImportableContact[], ContactImportResult> {
  return useWrite(importContacts);
}
