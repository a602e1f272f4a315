import type { ReactElement } from 'react';
import { CARE_APPEARANCES } from '@/design/icons';
import type { ReminderType, Service } from '@/domain/entities';
import { getCareName } from '@/i18n/descriptions';
import { ChoiceTile } from './ChoiceTile';
import { Grid } from './Grid';
import { Icon } from './Icon';

interface CareTilesProps<Name> {
  role: 'radio' | 'checkbox';
  names: readonly Name[];
  selectedNames: Name[];
  onPress: (name: Name) => void;
}

/** A tile for each service or reminder type. */
export function CareTiles<Name extends Service | ReminderType>({
  role,
  names,
  selectedNames,
  onPress,
}: CareTilesProps<Name>): ReactElement {
  return (
    <Grid minCellWidth={104}>
      {names.map((name) => (
        <ChoiceTile
          key={name}
          role={role}
          label={getCareName(name)}
          isSelected={selectedNames.includes(name)}
          onPress={() => onPress(name)}
        >
          <Icon name={CARE_APPEARANCES[name].icon} color={CARE_APPEARANCES[name].tone} />
        </ChoiceTile>
      ))}
    </Grid>
  );
}
