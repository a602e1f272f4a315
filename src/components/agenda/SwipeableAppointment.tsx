import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { cardStyles } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { radiusTokens } from '@/design/tokens';
import type { AppointmentOutcome } from '@/domain/appointments';
import type { AppointmentWithPet } from '@/domain/entities';
import { AppointmentCard } from './AppointmentCard';
import { SwipeAction, type SwipeActionProps } from './SwipeAction';

interface SwipeableAppointmentProps {
  appointment: AppointmentWithPet;
  onChangeOutcome: (outcome: AppointmentOutcome) => void;
  onSendMessage: () => void;
}

export function SwipeableAppointment({
  appointment,
  onChangeOutcome,
  onSendMessage,
}: SwipeableAppointmentProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { id, status, pet } = appointment;

  // FlashList recycles a row together with its open state.
  useEffect(() => swipeableRef.current?.reset(), [id, status]);

  const actions: SwipeActionProps[] =
    status === 'pending'
      ? [
          {
            label: t('appointments.outcomes.attended'),
            icon: 'checkmark',
            tone: 'success',
            onPress: () => onChangeOutcome('attended'),
          },
          {
            label: t(pet.ownerPhone ? 'messages.whatsApp' : 'owners.noPhone'),
            icon: 'logo-whatsapp',
            tone: 'primary',
            isDisabled: !pet.ownerPhone || pet.deceasedOn !== null,
            onPress: onSendMessage,
          },
          {
            label: t('common.cancel'),
            icon: 'close',
            tone: 'danger',
            onPress: () => onChangeOutcome('cancelled'),
          },
        ]
      : [
          {
            label: t('agenda.reopen'),
            icon: 'arrow-undo-outline',
            tone: 'primary',
            onPress: () => onChangeOutcome('pending'),
          },
        ];

  function renderActions(): ReactElement {
    return (
      <Row gap="none" align="stretch">
        {actions.map((action) => (
          <SwipeAction
            key={action.icon}
            {...action}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
          />
        ))}
      </Row>
    );
  }

  return (
    <View style={cardStyles.surface} testID={`agenda.row.${id}`}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        renderRightActions={renderActions}
        overshootRight={false}
        rightThreshold={40}
        containerStyle={styles.clipped}
      >
        <AppointmentCard appointment={appointment} />
      </ReanimatedSwipeable>
    </View>
  );
}

const styles = StyleSheet.create({ clipped: { borderRadius: radiusTokens.card } });
