import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/common/BottomSheet';
import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import { useVisitDraftQuery } from '@/hooks/visits';
import type { VisitSheetRequest } from '@/stores/visitSheetStore';
import { VisitSheet } from './VisitSheet';

interface VisitDraftLoaderProps {
  request: VisitSheetRequest;
  onClose: () => void;
}

export function VisitDraftLoader({ request, onClose }: VisitDraftLoaderProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useVisitDraftQuery(request.appointmentId);

  if (query.data) return <VisitSheet draft={query.data} request={request} onClose={onClose} />;
  if (query.isPending) return null;
  return (
    <BottomSheet title={t('visits.title')} onClose={onClose}>
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <Notice tone="danger" message={t('errors.recordNotFound')} />
      )}
    </BottomSheet>
  );
}
