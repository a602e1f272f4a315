import type { QueryStatus } from '@tanstack/react-query';
import type { ReminderRow, SectionRow } from '@/database/reminderSections';
import { REMINDER_SECTIONS, type ReminderSection } from '@/domain/reminders';
import { useGroupRowsQuery, useSectionRowsQuery, type ReminderGroup } from '@/hooks/reminders';
import type { PagedRows } from '@/hooks/usePagedQuery';

export type ReminderItem = { id: string; section: ReminderSection } & (
  | { kind: 'heading' }
  | { kind: 'reminder'; reminder: ReminderRow }
  | {
      kind: 'group';
      reminder: ReminderRow;
      treatmentId: string;
      rowCount: number;
      isExpanded: boolean;
    }
  | { kind: 'more'; loadMore: () => void }
);

interface ReminderScope {
  /** Absent for all three sections. */
  section?: ReminderSection;
  /** Absent for all pets. */
  petId?: string;
  expandedGroup: ReminderGroup | null;
}

function toReminderItem(section: ReminderSection, reminder: ReminderRow): ReminderItem {
  return { kind: 'reminder', id: `${section}:${reminder.id}`, section, reminder };
}

function buildMoreItems(
  section: ReminderSection,
  listId: string,
  { loadMore }: PagedRows<unknown>,
): ReminderItem[] {
  return loadMore ? [{ kind: 'more', id: `${listId}:more`, section, loadMore }] : [];
}

function combineQueries(lists: PagedRows<unknown>[]): PagedRows<unknown>['query'] {
  const statusesByPriority: QueryStatus[] = ['error', 'pending'];
  const status =
    statusesByPriority.find((candidate) =>
      lists.some(({ query }) => query?.status === candidate),
    ) ?? 'success';
  return { status, refetch: () => lists.forEach(({ query }) => query?.refetch()) };
}

/** Flattens the sections into one list. The last one pages on scroll, the others on a tap. */
export function useReminderItems({
  section: onlySection,
  petId,
  expandedGroup,
}: ReminderScope): PagedRows<ReminderItem> {
  const lists = {
    overdue: useSectionRowsQuery('overdue', petId),
    today: useSectionRowsQuery('today', petId),
    upcoming: useSectionRowsQuery('upcoming', petId),
  };
  const groupList = useGroupRowsQuery(expandedGroup);
  const sections = onlySection ? [onlySection] : REMINDER_SECTIONS;
  const lastSection = onlySection ?? 'upcoming';

  function buildRowItems(section: ReminderSection, reminder: SectionRow): ReminderItem[] {
    const { collapsedCount: rowCount, sourceTreatmentId: treatmentId } = reminder;
    if (rowCount === null || treatmentId === null) return [toReminderItem(section, reminder)];

    const isExpanded =
      expandedGroup?.section === section && expandedGroup.treatmentId === treatmentId;
    const group: ReminderItem = {
      kind: 'group',
      id: `${section}:${treatmentId}`,
      section,
      reminder,
      treatmentId,
      rowCount,
      isExpanded,
    };
    if (!isExpanded) return [group];
    return [
      group,
      ...groupList.rows.map((row) => toReminderItem(section, row)),
      ...buildMoreItems(section, group.id, groupList),
    ];
  }

  function buildSectionItems(section: ReminderSection): ReminderItem[] {
    const list = lists[section];
    if (list.rows.length === 0) return [];
    const moreItems = section === lastSection ? [] : buildMoreItems(section, section, list);
    return [
      { kind: 'heading', id: section, section },
      ...list.rows.flatMap((row) => buildRowItems(section, row)),
      ...moreItems,
    ];
  }

  return {
    rows: sections.flatMap(buildSectionItems),
    query: combineQueries(sections.map((section) => lists[section])),
    loadMore: lists[lastSection].loadMore,
  };
}
