import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Appearance } from '@/design/icons';
import { getSoftColor } from '@/design/tokens';
import { Icon } from './Icon';

interface IconBadgeProps extends Appearance {
  size?: number;
}

export function IconBadge({ icon, tone, size = 40 }: IconBadgeProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: getSoftColor(tone) }]}>
      <Icon name={icon} size={size * 0.52} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
