import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { listRowStyles } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  caption?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDense?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  caption,
  role,
  isSelected,
  isDense,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[listRowStyles.row, isDense && listRowStyles.dense]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'neutral'}
      />
      <Column fill>
        <AppText variant={isSelected ? 'emphasis' : 'body'}>{label}</AppText>
        {!!caption && <AppText variant="caption">{caption}</AppText>}
      </Column>
    </Touchable>
  );
}
