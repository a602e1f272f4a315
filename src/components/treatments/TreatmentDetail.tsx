import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { FigureStrip } from '@/components/common/FigureStrip';
import { IconBadge } from '@/components/common/IconBadge';
import { LabeledValue } from '@/components/common/LabeledValue';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { StackScreen } from '@/components/common/StackScreen';
import { MessageButton } from '@/components/messages/MessageButton';
import { PetBanner } from '@/components/pets/PetBanner';
import { CARE_APPEARANCES } from '@/design/icons';
import type { Tone } from '@/design/tokens';
import { getFollowUpDate, getTreatmentStatus, type TreatmentStatus } from '@/domain/treatments';
import { useSharePdf } from '@/hooks/pdf';
import { useToday } from '@/hooks/useClock';
import { formatDate } from '@/i18n/dateFormats';
import { describeDosage } from '@/i18n/descriptions';
import { buildTreatmentDraft } from '@/services/messageDrafts';
import type { TreatmentOverview } from '@/services/overviews';
import { DeleteTreatmentButton } from './DeleteTreatmentButton';
import { SuspendButton } from './SuspendButton';

interface TreatmentDetailProps {
  overview: TreatmentOverview;
}

const STATUS_TONES: Record<TreatmentStatus, Tone> = {
  scheduled: 'info',
  active: 'accent',
  finished: 'success',
  suspended: 'warning',
};

export function TreatmentDetail({ overview }: TreatmentDetailProps): ReactElement {
  const { t } = useTranslation();
  const { treatment, pet } = overview;
  const { id, suspendedOn } = treatment;
  const status = getTreatmentStatus(treatment, useToday());
  const pdfSharing = useSharePdf();

  return (
    <StackScreen
      title={t('treatments.treatment')}
      action={
        <RoundButton
          label={t('treatments.edit')}
          icon="create-outline"
          onPress={() => router.navigate(`/treatments/${id}/edit`)}
        />
      }
    >
      <Card>
        <Row wrap justify="space-between">
          <AppText variant="heading">{treatment.diagnosis}</AppText>
          <Pill tone={STATUS_TONES[status]} label={t(`treatments.statuses.${status}`)} />
        </Row>
        {treatment.medications.map((medication) => (
          <ListRow
            key={medication.id}
            isDense
            title={medication.name}
            caption={describeDosage(medication)}
            leading={<IconBadge {...CARE_APPEARANCES.medication} />}
          />
        ))}
        <FigureStrip
          figures={[
            { label: t('treatments.fields.startDate'), value: formatDate(treatment.startDate) },
            suspendedOn
              ? { label: t('treatments.statuses.suspended'), value: formatDate(suspendedOn) }
              : { label: t('care.names.followUp'), value: formatDate(getFollowUpDate(treatment)) },
          ]}
        />
        <LabeledValue label={t('common.notes')} value={treatment.notes} />
      </Card>
      <PetBanner pet={pet} />
      <Column gap="sm">
        {!suspendedOn && !pet.deceasedOn && (
          <MessageButton
            label={t('treatments.sendMessage')}
            draft={buildTreatmentDraft(treatment, pet)}
          />
        )}
        <ActionButton
          variant="soft"
          icon="document-text-outline"
          label={t('treatments.sharePdf')}
          isLoading={pdfSharing.isRunning}
          onPress={() => pdfSharing.run({ kind: 'instructions', petId: pet.id, treatment })}
        />
        <ActionButton
          variant="soft"
          icon="bookmark-outline"
          label={t('templates.saveFromTreatment')}
          onPress={() => router.navigate(`/treatments/${id}/template`)}
        />
        {(status === 'active' || status === 'scheduled') && <SuspendButton treatmentId={id} />}
        <DeleteTreatmentButton overview={overview} />
      </Column>
    </StackScreen>
  );
}
