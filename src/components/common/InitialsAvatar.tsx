import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { colorTokens, fontFamilies } from '@/design/tokens';
import { getInitials } from '@/domain/text';

interface InitialsAvatarProps {
  name: string;
  size?: number;
}

export function InitialsAvatar({ name, size = 42 }: InitialsAvatarProps): ReactElement {
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colorTokens.primary}
      maxFontSizeMultiplier={1}
      style={styles.avatar}
      labelStyle={[styles.initials, { fontSize: size * 0.38 }]}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colorTokens.primarySoft },
  initials: { fontFamily: fontFamilies.semiBold },
});
