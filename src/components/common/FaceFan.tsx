import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_RADIUS_RATIO, SpeciesFace } from '@/design/artwork/SpeciesFace';
import type { Appearance } from '@/design/icons';
import { colorTokens, shadowTokens } from '@/design/tokens';
import { IconBadge } from './IconBadge';
import { Row } from './Row';

interface FaceFanProps {
  size?: number;
  /** Replaces the central face with an icon. */
  appearance?: Appearance;
}

const FRAME_WIDTH = 4;

/** The illustration of three overlapping tiles. */
export function FaceFan({ size = 104, appearance }: FaceFanProps): ReactElement {
  const sideSize = size * 0.76;
  const sideFrame = [styles.frame, { borderRadius: sideSize * AVATAR_RADIUS_RATIO + FRAME_WIDTH }];
  const centerFrame = {
    borderRadius: size * AVATAR_RADIUS_RATIO + FRAME_WIDTH,
    marginHorizontal: -size * 0.18,
  };

  return (
    <Row gap="none" justify="center" aria-hidden>
      <View style={[sideFrame, styles.left]}>
        <SpeciesFace species="cat" size={sideSize} />
      </View>
      <View style={[styles.frame, styles.center, centerFrame]}>
        {appearance ? (
          <IconBadge {...appearance} size={size} />
        ) : (
          <SpeciesFace species="dog" size={size} />
        )}
      </View>
      <View style={[sideFrame, styles.right]}>
        <SpeciesFace species={appearance ? 'dog' : 'other'} size={sideSize} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: FRAME_WIDTH,
    backgroundColor: colorTokens.surface,
    boxShadow: shadowTokens.card,
  },
  left: { transform: [{ rotate: '-10deg' }] },
  center: { zIndex: 1 },
  right: { transform: [{ rotate: '10deg' }] },
});
