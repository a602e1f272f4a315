import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card, cardStyles } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { RegionLink } from '@/components/settings/RegionLink';
import { SpeciesFace } from '@/design/artwork/SpeciesFace';
import type { ImportedPet } from '@/domain/spreadsheet/petCells';
import type { ImportedOwner } from '@/domain/spreadsheet/readClients';
import { formatDate } from '@/i18n/dateFormats';
import { describeBreed, describePhone } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import { formatWeight } from '@/i18n/numberFormats';
import type { ImportPreview } from '@/services/spreadsheets/importClients';

interface ImportSummaryProps {
  preview: ImportPreview;
}

const PREVIEWED_PET_COUNT = 3;

export function ImportSummary({ preview }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { clients, counts, existingPetCount, region } = preview;
  const firstPets = useMemo(
    () =>
      clients.owners
        .flatMap((owner) => owner.pets.map((pet) => ({ owner, pet })))
        .slice(0, PREVIEWED_PET_COUNT),
    [clients],
  );

  function describeRow(owner: ImportedOwner, pet: ImportedPet): string {
    const petDetails = joinDetails([
      describeBreed(pet),
      pet.sex !== 'unknown' && t(`pets.sexes.${pet.sex}`),
      pet.birthDate && formatDate(pet.birthDate),
      pet.weightKg !== null && formatWeight(pet.weightKg, region),
    ]);
    return `${petDetails}\n${joinDetails([owner.name, describePhone(owner.phone, region)])}`;
  }

  return (
    <>
      <View style={cardStyles.dark}>
        <FigureStrip
          isOnDark
          figures={[
            { label: t('pets.title'), value: String(counts.pets) },
            { label: t('owners.title'), value: String(counts.owners) },
            { label: t('common.tabs.reminders'), value: String(counts.reminders) },
          ]}
        />
      </View>
      {existingPetCount > 0 && (
        <Notice message={t('spreadsheets.preview.existing', { count: existingPetCount })} />
      )}
      {firstPets.length > 0 && (
        <Section title={t('spreadsheets.preview.firstRows')}>
          <RowGroup>
            {firstPets.map(({ owner, pet }, index) => (
              <ListRow
                key={index}
                title={pet.name}
                caption={describeRow(owner, pet)}
                leading={<SpeciesFace species={pet.species} coatSeed={pet.name} size={46} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('spreadsheets.preview.assumptions')}>
        <Card>
          <Row wrap justify="space-between">
            <AppText>{t('spreadsheets.preview.phoneRegion')}</AppText>
            <RegionLink />
          </Row>
          {[...clients.assumptions].map((assumption) => (
            <AppText key={assumption}>{t(`spreadsheets.assumptions.${assumption}`)}</AppText>
          ))}
        </Card>
      </Section>
    </>
  );
}
