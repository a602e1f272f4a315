import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { LinkButton, type LinkButtonProps } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { spaceTokens } from '@/design/tokens';
import type { PetDetail, PetSummary } from '@/domain/entities';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { describeAge, describeBreed } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import { formatWeight } from '@/i18n/numberFormats';
import { PetAvatar } from './PetAvatar';
import { PetFlags } from './PetFlags';

interface PetBannerProps {
  pet: PetSummary & Partial<PetDetail>;
  action?: LinkButtonProps;
}

/** The card that says which pet a form or a record belongs to. */
export function PetBanner({ pet, action }: PetBannerProps): ReactElement {
  const { region } = useSettings();
  const details = joinDetails([
    describeBreed(pet),
    describeAge(pet, useToday()),
    !!pet.weightKg && formatWeight(pet.weightKg, region),
  ]);

  return (
    <Row gap="md" style={[cardStyles.surface, styles.banner]}>
      <PetAvatar pet={pet} size={52} />
      <Column fill gap="xs">
        <Column>
          <Row wrap justify="space-between">
            <AppText variant="rowTitle">{pet.name}</AppText>
            {action && <LinkButton {...action} isInline />}
          </Row>
          <AppText variant="caption">{details}</AppText>
          <AppText variant="caption">{pet.ownerName}</AppText>
        </Column>
        {!!(pet.warningNote ?? pet.deceasedOn) && (
          <Row wrap gap="xs">
            <PetFlags pet={pet} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spaceTokens.md },
});
