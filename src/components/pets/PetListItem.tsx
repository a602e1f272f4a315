import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { listRowStyles } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import type { PetSummary } from '@/domain/entities';
import { useToday } from '@/hooks/useClock';
import { describeAge, describeBreed } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import { PetAvatar } from './PetAvatar';
import { PetFlags } from './PetFlags';

interface PetListItemProps {
  pet: PetSummary;
  isInTreatment?: boolean;
  showsOwner?: boolean;
  onPress: () => void;
}

export function PetListItem({
  pet,
  isInTreatment,
  showsOwner = true,
  onPress,
}: PetListItemProps): ReactElement {
  const { t } = useTranslation();
  const details = joinDetails([describeBreed(pet), describeAge(pet, useToday())]);

  return (
    <Touchable
      label={joinDetails([pet.name, details, pet.ownerName, pet.warningNote])}
      onPress={onPress}
      testID={`pets.row.${pet.id}`}
      style={listRowStyles.row}
    >
      <PetAvatar pet={pet} size={54} />
      <Column fill>
        <Row wrap gap="xs">
          <AppText variant="rowTitle" numberOfLines={2}>
            {pet.name}
          </AppText>
          <PetFlags pet={pet} />
          {isInTreatment && !pet.deceasedOn && <Pill tone="accent" label={t('pets.inTreatment')} />}
        </Row>
        <AppText variant="caption" numberOfLines={2}>
          {details}
        </AppText>
        {showsOwner && (
          <Row gap="xs">
            <Icon name="person-outline" size={12} color="neutral" />
            <AppText variant="caption" numberOfLines={1}>
              {pet.ownerName}
            </AppText>
          </Row>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="neutral" />
    </Touchable>
  );
}
