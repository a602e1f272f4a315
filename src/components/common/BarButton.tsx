import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import type { IconName } from '@/design/icons';
import { fontFamilies, sizeTokens, spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BarButtonProps {
  title: string;
  label: string;
  icon: IconName;
  /** Set only for a tab. */
  isSelected?: boolean;
  badgeCount?: number;
  onPress: () => void;
}

const MAX_BADGE_COUNT = 99;

/** A button of a bottom bar. As in the system's own bars, its text does not scale. */
export function BarButton({
  title,
  label,
  icon,
  isSelected,
  badgeCount = 0,
  onPress,
}: BarButtonProps): ReactElement {
  const color = isSelected === false ? 'neutral' : 'primary';
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={24} color={color} />
        {badgeCount > 0 && (
          <Badge size={18} allowFontScaling={false} style={styles.badge}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Badge>
        )}
      </View>
      <AppText variant="tab" color={color} maxFontSizeMultiplier={1}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', gap: 3, paddingVertical: spaceTokens.sm + 1 },
  icon: { width: sizeTokens.touchTarget, alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -4,
    right: 1,
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 18,
  },
});
