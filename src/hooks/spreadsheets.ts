import {
  importClients,
  undoImport,
  type ImportRequest,
  type ImportResult,
} from '@/services/spreadsheets/importClients';
import { useWrite, type Mutation } from './useWrite';

export function useImportClients(): Mutation<ImportRequest, ImportResult> {
  return useWrite(importClients);
}

export function useUndoImport(): Mutation<ImportResult> {
  return useWrite(undoImport);
}
