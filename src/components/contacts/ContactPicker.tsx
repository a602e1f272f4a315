import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Column } from '@/components/common/Column';
import { FooterBar } from '@/components/common/FooterBar';
import { LinkButton } from '@/components/common/LinkButton';
import { Notice } from '@/components/common/Notice';
import { openTab } from '@/components/common/openTab';
import { OptionRow } from '@/components/common/OptionRow';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { SearchInput } from '@/components/common/SearchInput';
import { showToast } from '@/components/common/showToast';
import { TopBar } from '@/components/common/TopBar';
import { RegionLink } from '@/components/settings/RegionLink';
import type { PhoneContact } from '@/dependencies/contactReader';
import { spaceTokens } from '@/design/tokens';
import { useImportContacts } from '@/hooks/contacts';
import { useSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describePhone } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import {
  listImportableContacts,
  searchContacts,
  type ImportableContact,
} from '@/services/contacts';
import { NoContactsState } from './NoContactsState';

interface ContactPickerProps {
  contacts: PhoneContact[];
  /** Set when iOS shares only some contacts. */
  onExtendAccess?: () => void;
}

export function ContactPicker({ contacts, onExtendAccess }: ContactPickerProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const importContacts = useImportContacts();
  const [query, setQuery] = useState('');
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});

  const importableContacts = useMemo(
    () => listImportableContacts(contacts, region),
    [contacts, region],
  );
  const rows = searchContacts(importableContacts, query);
  const selectedContacts = importableContacts.filter(({ id }) => selectionById[id]);
  const areAllRowsSelected = rows.every(({ id }) => selectionById[id]);

  const contactImport = useAsyncAction(
    async () => {
      const { importedCount, duplicateCount } = await importContacts(selectedContacts);
      openTab('/pets', { list: 'owners' });
      showToast(
        joinDetails([
          t('contacts.imported', { count: importedCount }),
          duplicateCount > 0 && t('contacts.duplicates', { count: duplicateCount }),
        ]),
      );
    },
    { hasCooldown: true },
  );

  function setSelection(changedContacts: ImportableContact[], isSelected: boolean): void {
    // The keyboard would cover the import button.
    Keyboard.dismiss();
    setSelectionById({
      ...selectionById,
      ...Object.fromEntries(changedContacts.map(({ id }) => [id, isSelected])),
    });
  }

  function renderContact(contact: ImportableContact): ReactElement {
    const isSelected = selectionById[contact.id] ?? false;
    const caption = joinDetails([
      describePhone(contact.phone, region),
      !contact.isPhoneValid && t('contacts.checkNumber'),
    ]);
    return (
      <OptionRow
        role="checkbox"
        label={contact.name}
        caption={caption}
        isSelected={isSelected}
        onPress={() => setSelection([contact], !isSelected)}
      />
    );
  }

  return (
    <Column fill>
      <TopBar title={t('contacts.screenTitle')} />
      <Column gap="xs" style={styles.controls}>
        <SearchInput label={t('owners.search')} onSearch={setQuery} />
        <Row wrap justify="space-between">
          <RegionLink />
          {rows.length > 0 && (
            <LinkButton
              label={t(areAllRowsSelected ? 'contacts.selectNone' : 'contacts.selectAll')}
              onPress={() => setSelection(rows, !areAllRowsSelected)}
            />
          )}
        </Row>
        {onExtendAccess && (
          <Notice
            message={t('contacts.limited')}
            actions={[{ label: t('contacts.chooseMore'), onPress: onExtendAccess }]}
          />
        )}
      </Column>
      <PagedList
        isGrouped
        list={{ rows }}
        scrollResetKey={query}
        renderRow={renderContact}
        emptyState={<NoContactsState query={query} />}
      />
      <FooterBar>
        <ActionButton
          label={t('contacts.import', { count: selectedContacts.length })}
          isDisabled={selectedContacts.length === 0}
          isLoading={contactImport.isRunning}
          onPress={contactImport.run}
        />
      </FooterBar>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spaceTokens.lg, paddingTop: spaceTokens.md },
});
