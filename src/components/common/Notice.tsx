import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/design/icons';
import { getSoftColor, radiusTokens, spaceTokens, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { Row } from './Row';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: LinkButtonProps[];
}

export function Notice({
  message,
  tone = 'primary',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  actions,
}: NoticeProps): ReactElement {
  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getSoftColor(tone) }]}
    >
      <Icon name={icon} size={19} color={tone} />
      <Column fill gap="sm">
        <AppText color={tone} style={styles.message}>
          {message}
        </AppText>
        {actions && (
          <Row wrap gap="xl">
            {actions.map((action) => (
              <LinkButton key={action.label} {...action} color={tone} isInline />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spaceTokens.md, borderRadius: radiusTokens.field },
  message: { fontSize: 14 },
});
