import type { HistoryEntry } from '@/database/petHistory';
import { CARE_APPEARANCES, type Appearance } from '@/design/icons';
import { getAppointmentOutcome, isUnpaid } from '@/domain/appointments';
import { getTimePart, type LocalDate } from '@/domain/dates';
import type { Region } from '@/domain/regions';
import { getTreatmentStatus } from '@/domain/treatments';
import { t } from '@/i18n';
import { describeCareDetails, describeServices } from '@/i18n/descriptions';
import { joinDetails, joinWithAnd } from '@/i18n/listFormats';
import { formatWeight } from '@/i18n/numberFormats';

interface HistoryEntryDescription {
  title: string;
  caption: string;
  appearance: Appearance;
  route: string;
}

export function describeHistoryEntry(
  entry: HistoryEntry,
  region: Region,
  today: LocalDate,
): HistoryEntryDescription {
  switch (entry.kind) {
    case 'appointment': {
      const { services, status, start, notes, weightKg } = entry.appointment;
      const appearance = CARE_APPEARANCES[services[0] ?? 'consultation'];
      const outcome = t(`appointments.outcomes.${getAppointmentOutcome(entry.appointment)}`);
      return {
        title: describeServices(services),
        caption: joinDetails([
          outcome,
          isUnpaid(entry.appointment) && t('summary.unpaid'),
          status === 'pending' && getTimePart(start),
          weightKg !== null && formatWeight(weightKg, region),
          notes,
        ]),
        appearance: status === 'cancelled' ? { ...appearance, tone: 'neutral' } : appearance,
        route: `/appointments/${entry.id}`,
      };
    }
    case 'care': {
      const { type, title } = entry.careRecord;
      return {
        title,
        caption: describeCareDetails(entry.careRecord) || t(`care.names.${type}`),
        appearance: CARE_APPEARANCES[type],
        route: `/care-records/${entry.id}`,
      };
    }
    case 'treatment': {
      const { diagnosis, medications } = entry.treatment;
      const status = t(`treatments.statuses.${getTreatmentStatus(entry.treatment, today)}`);
      return {
        title: diagnosis,
        caption: joinDetails([status, joinWithAnd(medications.map(({ name }) => name))]),
        appearance: CARE_APPEARANCES.medication,
        route: `/treatments/${entry.id}`,
      };
    }
  }
}
