import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { LabeledValue } from '@/components/common/LabeledValue';
import { Row } from '@/components/common/Row';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { PetFlags } from '@/components/pets/PetFlags';
import { WalkInButton } from '@/components/visits/WalkInButton';
import { SPECIES_BACKGROUNDS } from '@/design/artwork/coats';
import { colorTokens, shadowTokens, spaceTokens } from '@/design/tokens';
import { useToday } from '@/hooks/useClock';
import { describeAge, describeBreed } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import type { PetOverview } from '@/services/overviews';
import { PetFigures } from './PetFigures';
import { PetOwnerRow } from './PetOwnerRow';

interface PetOverviewPanelProps {
  overview: PetOverview;
  onShowReminders: () => void;
}

const LONG_NAME_LENGTH = 20;

export function PetOverviewPanel({
  overview,
  onShowReminders,
}: PetOverviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const { pet } = overview;
  const details = joinDetails([
    describeBreed(pet),
    pet.sex !== 'unknown' && t(`pets.sexes.${pet.sex}`),
    describeAge(pet, useToday()),
  ]);

  return (
    <LinearGradient
      colors={[SPECIES_BACKGROUNDS[pet.species], colorTokens.surface]}
      locations={[0, 0.4]}
      style={styles.panel}
    >
      <Row gap="md">
        <View style={styles.avatarFrame}>
          <PetAvatar pet={pet} size={78} />
        </View>
        <Column fill gap="xs">
          <AppText
            variant={pet.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            role="heading"
          >
            {pet.name}
          </AppText>
          <AppText color="neutral">{details}</AppText>
          <Row wrap gap="xs">
            <PetFlags pet={pet} />
          </Row>
        </Column>
      </Row>
      <PetFigures overview={overview} onShowReminders={onShowReminders} />
      <PetOwnerRow overview={overview} />
      <LabeledValue label={t('pets.fields.microchip')} value={pet.microchip} />
      <LabeledValue label={t('common.notes')} value={pet.notes} />
      {!pet.deceasedOn && <WalkInButton petId={pet.id} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spaceTokens.md,
    paddingHorizontal: spaceTokens.lg,
    paddingTop: spaceTokens.xs,
    paddingBottom: spaceTokens.md,
    borderBottomWidth: 1,
    borderColor: colorTokens.divider,
  },
  avatarFrame: {
    padding: 3,
    borderRadius: 25,
    backgroundColor: colorTokens.surface,
    boxShadow: shadowTokens.card,
  },
});
