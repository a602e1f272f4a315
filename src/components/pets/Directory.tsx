import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/common/AddButton';
import { Column } from '@/components/common/Column';
import { HeaderPanel } from '@/components/common/HeaderPanel';
import { SearchInput } from '@/components/common/SearchInput';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { FirstOwnerState } from '@/components/owners/FirstOwnerState';
import { OwnerList } from '@/components/owners/OwnerList';
import { useDirectoryCountsQuery } from '@/hooks/pets';
import { appendCount } from '@/i18n/listFormats';
import { FirstPetState } from './FirstPetState';
import { PetList } from './PetList';

const LIST_NAMES = ['pets', 'owners'] as const;
export type DirectoryListName = (typeof LIST_NAMES)[number];

interface DirectoryProps {
  title: ReactNode;
  listName: DirectoryListName;
  onSelectList: (listName: DirectoryListName) => void;
  /** Opens the keyboard, which would cover the "+" button. */
  focusesSearch?: boolean;
}

function openPet(petId: string): void {
  router.navigate(`/pets/${petId}`);
}

function openOwner(ownerId: string): void {
  router.navigate(`/owners/${ownerId}`);
}

/** The searchable lists of pets and of owners. */
export function Directory({
  title,
  listName,
  onSelectList,
  focusesSearch,
}: DirectoryProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { data: counts } = useDirectoryCountsQuery();

  return (
    <Column fill>
      <HeaderPanel>
        {title}
        <SearchInput
          label={t(`${listName}.search`)}
          onSearch={setQuery}
          autoFocus={focusesSearch}
        />
        <SegmentedTabs
          values={LIST_NAMES}
          selectedValue={listName}
          getLabel={(name) => appendCount(t(`${name}.title`), counts?.[name])}
          onSelect={onSelectList}
        />
      </HeaderPanel>
      {listName === 'pets' ? (
        <PetList query={query} emptyState={<FirstPetState />} onSelect={openPet} />
      ) : (
        <OwnerList query={query} emptyState={<FirstOwnerState />} onSelect={openOwner} />
      )}
      {!focusesSearch && counts?.[listName] !== 0 && (
        <AddButton
          label={t(`${listName}.add`)}
          onPress={() => router.navigate(`/${listName}/new`)}
        />
      )}
    </Column>
  );
}
