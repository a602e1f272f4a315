import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/design/icons';
import { getSoftColor, radiusTokens, spaceTokens, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: getSoftColor(tone) }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="pill" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spaceTokens.sm,
    paddingVertical: 3,
    borderRadius: radiusTokens.field,
  },
});
