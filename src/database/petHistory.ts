import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/dates';
import type { Appointment, CareRecord, Treatment } from '@/domain/entities';
import { matchAnyValue } from './conditions';
import type { Connection } from './createDatabase';
import { buildJsonRow } from './jsonRow';
import type { Page } from './paging';
import { appointments, careRecords, weightMeasurements } from './schema';
import { listTreatmentsById } from './treatments';

type WeighedAppointment = Appointment & { weightKg: number | null };

type HistoryRecord =
  | { kind: 'appointment'; appointment: WeighedAppointment }
  | { kind: 'care'; careRecord: CareRecord }
  | { kind: 'treatment'; treatment: Treatment };

export type HistoryEntry = HistoryRecord & { id: string; date: LocalDate };
export type HistoryKind = HistoryEntry['kind'];

const appointmentRow = buildJsonRow<WeighedAppointment>({
  ...getTableColumns(appointments),
  weightKg: weightMeasurements.weightKg,
});

async function loadHistoryRecords(
  connection: Connection,
  ids: string[],
): Promise<Map<string, HistoryRecord>> {
  const records = new Map<string, HistoryRecord>();
  const appointmentRows = await connection
    .select({ appointment: appointmentRow })
    .from(appointments)
    .leftJoin(weightMeasurements, eq(weightMeasurements.appointmentId, appointments.id))
    .where(matchAnyValue(appointments.id, ids));
  for (const { appointment } of appointmentRows)
    records.set(appointment.id, { kind: 'appointment', appointment });

  const careRows = await connection
    .select()
    .from(careRecords)
    .where(matchAnyValue(careRecords.id, ids));
  for (const careRecord of careRows) records.set(careRecord.id, { kind: 'care', careRecord });

  for (const treatment of await listTreatmentsById(connection, ids))
    records.set(treatment.id, { kind: 'treatment', treatment });
  return records;
}

/** Newest first. A bath noted during a visit is left out, because its appointment shows it. */
export async function listPetHistory(
  connection: Connection,
  petId: string,
  kinds: HistoryKind[],
  page: Page,
): Promise<HistoryEntry[]> {
  const keys = await connection.values<[string, LocalDate]>(sql`
    select id, date from (
      select 'appointment' as kind, id, substr(start, 1, 10) as date, start as position
      from appointments where pet_id = ${petId}
      union all
      select 'care', id, performed_on, rowid
      from care_records where pet_id = ${petId} and (type <> 'bath' or not exists (
        select 1 from appointments where id = appointment_id and status = 'attended'
      ))
      union all
      select 'treatment', id, start_date, rowid from treatments where pet_id = ${petId}
    )
    where kind in ${kinds}
    order by date desc, kind desc, position desc, id
    limit ${page.limit} offset ${page.offset}`);

  const records = await loadHistoryRecords(
    connection,
    keys.map(([id]) => id),
  );
  return keys.flatMap(([id, date]) => {
    const record = records.get(id);
    return record ? [{ ...record, id, date }] : [];
  });
}
