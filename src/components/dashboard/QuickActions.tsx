import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { IconBadge } from '@/components/common/IconBadge';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { spaceTokens } from '@/design/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

const ACTIONS = [
  { name: 'appointment', route: '/appointments/new', icon: 'calendar', tone: 'primary' },
  { name: 'pet', route: '/pets/new', icon: 'paw', tone: 'warning' },
  { name: 'reminder', route: '/reminders/new', icon: 'notifications', tone: 'accent' },
] as const;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <Row wrap align="stretch">
      {ACTIONS.map(({ name, route, icon, tone }) => (
        <Touchable
          key={name}
          label={t(`common.add.${name}.label`)}
          onPress={() => router.navigate(route)}
          style={[cardStyles.surface, styles.action, !isNarrow && styles.equalWidth]}
        >
          <IconBadge icon={icon} tone={tone} size={36} />
          <AppText variant="label">{t(`common.add.${name}.title`)}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: spaceTokens.sm,
    paddingHorizontal: spaceTokens.xs,
    paddingVertical: 10,
  },
  equalWidth: { flexBasis: 0 },
});
