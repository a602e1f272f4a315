import type { UseQueryResult } from '@tanstack/react-query';
import {
  deleteOwnerRow,
  findOwner,
  listOwners,
  listOwnersByPhone,
  type OwnerListRow,
} from '@/database/owners';
import type { Owner } from '@/domain/entities';
import { loadOwnerOverview, type OwnerOverview } from '@/services/overviews';
import { saveOwner, type OwnerInput } from '@/services/owners';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedRows } from './usePagedQuery';
import { useWrite, type Mutation } from './useWrite';

export function useOwnerListQuery(query: string): PagedRows<OwnerListRow> {
  return usePagedQuery(
    ['owners', 'list', query],
    (connection, page) => listOwners(connection, query, page),
    { keepsPreviousData: true },
  );
}

export function useOwnerQuery(ownerId: string): UseQueryResult<Owner | null> {
  return useDatabaseQuery(['owners', 'record', ownerId], (connection) =>
    findOwner(connection, ownerId),
  );
}

export function useOwnerOverviewQuery(ownerId: string): UseQueryResult<OwnerOverview | null> {
  return useDatabaseQuery(['owners', 'overview', ownerId], (connection) =>
    loadOwnerOverview(connection, ownerId),
  );
}

export function useOwnersByPhoneQuery(phone: string | undefined): UseQueryResult<Owner[]> {
  return useDatabaseQuery(['owners', 'byPhone', phone], async (connection) =>
    phone ? listOwnersByPhone(connection, phone) : [],
  );
}

export function useSaveOwner(): Mutation<OwnerInput, string> {
  return useWrite(saveOwner);
}

export function useDeleteOwner(): Mutation<string> {
  return useWrite(({ connection }, ownerId) => deleteOwnerRow(connection, ownerId));
}
