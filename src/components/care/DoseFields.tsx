import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { TextField } from '@/components/common/form/TextField';
import { Grid } from '@/components/common/Grid';
import { Row } from '@/components/common/Row';
import type { LocalDate } from '@/domain/dates';
import type { DoseType, PetSummary } from '@/domain/entities';
import { foldText } from '@/domain/text';
import {
  useLastLotNumberQuery,
  useUsedCareTitlesQuery,
  type CareTitleSuggestion,
} from '@/hooks/careRecords';
import { NextCareField } from './NextCareField';

interface DoseFieldsProps {
  pet: PetSummary;
  type: DoseType;
  /** The path to `title`, `lotNumber` and `intervalDays` in the enclosing form. */
  namePrefix?: string;
  performedOn: LocalDate;
}

const MAX_SUGGESTION_COUNT = 7;

export function DoseFields({
  pet,
  type,
  namePrefix = '',
  performedOn,
}: DoseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext();
  const [title, lotNumber] = useWatch({
    control,
    name: [`${namePrefix}title`, `${namePrefix}lotNumber`],
  });
  const { data: usedTitles = [] } = useUsedCareTitlesQuery(pet, type);
  const { data: lastLotNumber } = useLastLotNumberQuery(type, title);

  const commonTitles = t(`care.commonTitles.${type}.${pet.species}`, { returnObjects: true }).map(
    (commonTitle) => ({ title: commonTitle }),
  );
  const suggestions = [...usedTitles, ...commonTitles].filter(
    (suggestion, index, all) =>
      all.findIndex((other) => foldText(other.title) === foldText(suggestion.title)) === index,
  );

  function setField(name: string, value: string): void {
    setValue(`${namePrefix}${name}`, value, { shouldDirty: true, shouldValidate: true });
  }

  /** The lot of one product must not pass to another. */
  function clearSuggestedLot(nextTitle: string): void {
    const isAnotherTitle = foldText(nextTitle).charAt(0) !== foldText(title).charAt(0);
    if (title !== '' && isAnotherTitle) setField('lotNumber', '');
  }

  function selectSuggestion(suggestion: CareTitleSuggestion): void {
    setField('title', suggestion.title);
    if (suggestion.intervalDays) setField('intervalDays', String(suggestion.intervalDays));
  }

  return (
    <>
      <Grid minCellWidth={120} gap="md">
        <TextField
          control={control}
          name={`${namePrefix}title`}
          label={t(`care.titleLabels.${type}`)}
          onChangeText={clearSuggestedLot}
        />
        <TextField
          control={control}
          name={`${namePrefix}lotNumber`}
          label={t('care.lot')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
          action={
            lastLotNumber && lotNumber === ''
              ? {
                  label: t('common.useValue', { value: lastLotNumber }),
                  onPress: () => setField('lotNumber', lastLotNumber),
                }
              : undefined
          }
        />
      </Grid>
      {title === '' && (
        <Row wrap>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <ChoiceChip
              key={suggestion.title}
              label={suggestion.title}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </Row>
      )}
      <NextCareField type={type} name={`${namePrefix}intervalDays`} performedOn={performedOn} />
    </>
  );
}
