import { useDependencies } from '@/dependencies/DependenciesContext';
import { sharePdf, type PdfRequest } from '@/services/pdf/sharePdf';
import { useProAccessCheck } from './plan';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

export function useSharePdf(): AsyncAction<[PdfRequest]> {
  const dependencies = useDependencies();
  const checkProAccess = useProAccessCheck();

  return useAsyncAction(async (request) => {
    if (checkProAccess('pdf')) await sharePdf(dependencies, request);
  });
}
