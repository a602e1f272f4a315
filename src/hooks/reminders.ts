import type { UseQueryResult } from '@tanstack/react-query';
import {
  countActiveReminders,
  deleteReminders,
  findReminder,
  reactivateReminders,
} from '@/database/reminders';
import {
  listCollapsedRows,
  listSectionRows,
  type ReminderRow,
  type SectionRow,
} from '@/database/reminderSections';
import type { Reminder } from '@/domain/entities';
import { getSectionRange, type ReminderSection } from '@/domain/reminders';
import {
  completeOverdueTreatmentReminders,
  completeReminder,
  saveReminder,
  undoCompletion,
  type Completion,
  type ReminderInput,
} from '@/services/reminders';
import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedRows } from './usePagedQuery';
import { useWrite, type Mutation } from './useWrite';

export interface ReminderGroup {
  section: ReminderSection;
  treatmentId: string;
}

export function useReminderCountQuery(
  section: ReminderSection,
  petId?: string,
): UseQueryResult<number> {
  const range = getSectionRange(section, useToday());
  return useDatabaseQuery(['reminders', 'count', range, petId], (connection) =>
    countActiveReminders(connection, range, petId),
  );
}

export function useSectionRowsQuery(
  section: ReminderSection,
  petId?: string,
): PagedRows<SectionRow> {
  const range = getSectionRange(section, useToday());
  return usePagedQuery(['reminders', 'section', range, petId], (connection, page) =>
    listSectionRows(connection, range, petId, page),
  );
}

export function useGroupRowsQuery(group: ReminderGroup | null): PagedRows<ReminderRow> {
  const today = useToday();
  return usePagedQuery(['reminders', 'group', group, today], async (connection, page) =>
    group
      ? listCollapsedRows(
          connection,
          getSectionRange(group.section, today),
          group.treatmentId,
          page,
        )
      : [],
  );
}

export function useReminderQuery(reminderId: string): UseQueryResult<Reminder | null> {
  return useDatabaseQuery(['reminders', 'record', reminderId], (connection) =>
    findReminder(connection, reminderId),
  );
}

export function useSaveReminder(): Mutation<ReminderInput, string> {
  return useWrite(saveReminder);
}

export function useCompleteReminder(): Mutation<Reminder, Completion | null> {
  return useWrite(completeReminder);
}

export function useUndoCompletion(): Mutation<Completion> {
  return useWrite(undoCompletion);
}

export function useCompleteOverdueTreatmentReminders(): Mutation<string, string[]> {
  return useWrite(completeOverdueTreatmentReminders);
}

export function useReactivateReminders(): Mutation<string[]> {
  return useWrite(({ connection }, reminderIds) => reactivateReminders(connection, reminderIds));
}

export function useDeleteReminder(): Mutation<string> {
  return useWrite(({ connection }, reminderId) => deleteReminders(connection, [reminderId]));
}
