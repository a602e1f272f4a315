import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { isClinicalIconName, type IconName } from '@/design/icons';
import { colorTokens, type ColorName } from '@/design/tokens';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const glyphProps = { size, color: colorTokens[color], 'aria-hidden': true };
  if (isClinicalIconName(name)) return <MaterialCommunityIcons name={name} {...glyphProps} />;
  return <Ionicons name={name} {...glyphProps} />;
}
