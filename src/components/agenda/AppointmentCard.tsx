import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeOutcome } from '@/components/appointments/describeOutcome';
import { ServicePill } from '@/components/appointments/ServicePill';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { GestureButton } from '@/components/common/GestureButton';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { PetFlags } from '@/components/pets/PetFlags';
import { colorTokens, spaceTokens } from '@/design/tokens';
import { isUnpaid } from '@/domain/appointments';
import { getTimePart } from '@/domain/dates';
import type { AppointmentWithPet } from '@/domain/entities';
import { useToday } from '@/hooks/useClock';
import { describeServices } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';

interface AppointmentCardProps {
  appointment: AppointmentWithPet;
}

export function AppointmentCard({ appointment }: AppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, start, status, services, confirmedAt, pet } = appointment;
  const outcome = describeOutcome(appointment, useToday());
  const label = joinDetails([
    getTimePart(start),
    pet.name,
    pet.ownerName,
    describeServices(services),
    outcome.label,
    pet.warningNote,
  ]);

  return (
    <GestureButton
      label={label}
      onPress={() => router.navigate(`/appointments/${id}`)}
      style={styles.card}
      contentStyle={styles.content}
    >
      <Row align="flex-start">
        <PetAvatar pet={pet} size={42} />
        <Column fill>
          <Row wrap lineGap="none" justify="space-between">
            <AppText
              variant="rowTitle"
              numberOfLines={2}
              style={status === 'cancelled' && styles.cancelled}
            >
              {pet.name}
            </AppText>
            <Row gap="xs">
              <Icon name={outcome.icon} size={15} color={outcome.tone} />
              <AppText variant="pill" color={outcome.tone}>
                {outcome.label}
              </AppText>
            </Row>
          </Row>
          <Row wrap lineGap="none" justify="space-between">
            <AppText variant="caption" numberOfLines={1}>
              {pet.ownerName}
            </AppText>
            {status === 'pending' && !!confirmedAt && (
              <AppText variant="pill" color="success">
                {t('messages.notified')}
              </AppText>
            )}
          </Row>
        </Column>
      </Row>
      <Row wrap gap="xs">
        {services.map((service) => (
          <ServicePill key={service} service={service} />
        ))}
        <PetFlags pet={pet} />
        {isUnpaid(appointment) && (
          <Pill tone="warning" icon="cash-outline" label={t('summary.unpaid')} />
        )}
      </Row>
    </GestureButton>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colorTokens.surface },
  content: { gap: spaceTokens.sm, padding: spaceTokens.md },
  cancelled: { color: colorTokens.neutral, textDecorationLine: 'line-through' },
});
