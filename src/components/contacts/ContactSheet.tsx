import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { SearchSheet } from '@/components/common/SearchSheet';
import { RegionLink } from '@/components/settings/RegionLink';
import { useAddressBook } from '@/hooks/contacts';
import { useSettings } from '@/hooks/settings';
import { describePhone } from '@/i18n/descriptions';
import {
  listImportableContacts,
  searchContacts,
  type ImportableContact,
} from '@/services/contacts';
import { NoContactsState } from './NoContactsState';

interface ContactSheetProps {
  onSelect: (contact: ImportableContact) => void;
  onClose: () => void;
}

/** Picks one contact to fill in a form. */
export function ContactSheet({ onSelect, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const { data, status, refetch } = useAddressBook().query;
  const contacts = useMemo(
    () => listImportableContacts(data?.contacts ?? [], region),
    [data, region],
  );

  return (
    <SearchSheet
      title={t('contacts.screenTitle')}
      searchLabel={t('owners.search')}
      renderAction={() => <RegionLink />}
      renderResults={(query) => (
        <PagedList
          isGrouped
          list={{ rows: searchContacts(contacts, query), query: { status, refetch } }}
          scrollResetKey={query}
          renderRow={(contact) => (
            <ListRow
              title={contact.name}
              caption={describePhone(contact.phone, region)}
              onPress={() => onSelect(contact)}
            />
          )}
          emptyState={<NoContactsState query={query} />}
        />
      )}
      onClose={onClose}
    />
  );
}
