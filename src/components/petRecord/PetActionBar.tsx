import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarButton } from '@/components/common/BarButton';
import { colorTokens, spaceTokens } from '@/design/tokens';

interface PetActionBarProps {
  petId: string;
}

const ACTIONS = [
  { name: 'appointment', pathname: '/appointments/new', icon: 'calendar-outline' },
  { name: 'vaccination', pathname: '/care-records/new', icon: 'needle' },
  { name: 'treatment', pathname: '/treatments/new', icon: 'pill' },
  { name: 'reminder', pathname: '/reminders/new', icon: 'notifications-outline' },
] as const;

export function PetActionBar({ petId }: PetActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      {ACTIONS.map(({ name, pathname, icon }) => (
        <BarButton
          key={name}
          title={t(`common.add.${name}.title`)}
          label={t(`common.add.${name}.label`)}
          icon={icon}
          onPress={() => router.navigate({ pathname, params: { petId } })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spaceTokens.xs,
    borderTopWidth: 1,
    borderColor: colorTokens.divider,
    backgroundColor: colorTokens.surface,
  },
});
