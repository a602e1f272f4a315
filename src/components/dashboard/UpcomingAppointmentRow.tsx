import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ServicePill } from '@/components/appointments/ServicePill';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { listRowStyles } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { getDatePart, getTimePart } from '@/domain/dates';
import type { AppointmentWithPet } from '@/domain/entities';
import { useToday } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatRelativeDate } from '@/i18n/dateFormats';
import { describeServices } from '@/i18n/descriptions';

interface UpcomingAppointmentRowProps {
  appointment: AppointmentWithPet;
}

export function UpcomingAppointmentRow({ appointment }: UpcomingAppointmentRowProps): ReactElement {
  const { id, start, services, pet } = appointment;
  const hasLargeText = useHasLargeText();
  const day = formatRelativeDate(getDatePart(start), useToday());
  const time = getTimePart(start);
  const [firstService, ...otherServices] = services;

  return (
    <Touchable
      label={[pet.name, day, time, describeServices(services)].join(', ')}
      onPress={() => router.navigate(`/appointments/${id}`)}
      style={listRowStyles.row}
    >
      <Column style={styles.time}>
        <AppText variant="emphasis">{time}</AppText>
        <AppText variant="caption">{day}</AppText>
      </Column>
      {!hasLargeText && <PetAvatar pet={pet} size={42} />}
      <Row wrap gap="xs" justify="space-between" style={styles.details}>
        <Column style={styles.names}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {pet.name}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {pet.ownerName}
          </AppText>
        </Column>
        {firstService && <ServicePill service={firstService} otherCount={otherServices.length} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 48 },
  details: { flex: 1 },
  names: { flexGrow: 1, flexBasis: 80 },
});
