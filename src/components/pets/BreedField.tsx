import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common/form/SelectField';
import { LinkButton } from '@/components/common/LinkButton';
import { NoResultsState } from '@/components/common/NoResultsState';
import { OptionRow } from '@/components/common/OptionRow';
import { PagedList } from '@/components/common/PagedList';
import { SearchSheet } from '@/components/common/SearchSheet';
import { searchBreeds, type Breed } from '@/domain/breeds';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/i18n/listFormats';

interface BreedFieldProps {
  species: Breed['species'];
  value: string;
  error?: string;
  onChange: (breed: string) => void;
}

export function BreedField({ species, value, error, onChange }: BreedFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectBreed(breed: string): void {
    onChange(breed);
    sheet.close();
  }

  function renderAction(query: string): ReactElement | null {
    if (query)
      return (
        <LinkButton
          icon="add"
          label={t('pets.breed.useTyped', { breed: query })}
          onPress={() => selectBreed(query)}
        />
      );
    return value ? (
      <LinkButton icon="close" label={t('pets.breed.remove')} onPress={() => selectBreed('')} />
    ) : null;
  }

  function renderResults(query: string): ReactElement {
    const rows = searchBreeds(species, query).map((breed) => ({ ...breed, id: breed.name }));
    return (
      <PagedList
        isGrouped
        list={{ rows }}
        scrollResetKey={query}
        renderRow={({ name, aliases }) => (
          <OptionRow
            role="radio"
            label={name}
            caption={joinDetails(aliases)}
            isSelected={name === value}
            onPress={() => selectBreed(name)}
          />
        )}
        emptyState={<NoResultsState query={query} />}
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('pets.fields.breed')}
        value={value}
        error={error}
        placeholder={t('pets.breed.search')}
        icon="search"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchSheet
          title={t('pets.fields.breed')}
          searchLabel={t('pets.breed.search')}
          renderAction={renderAction}
          renderResults={renderResults}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
