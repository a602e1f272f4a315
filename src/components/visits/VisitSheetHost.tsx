import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useVisitSheetStore, type VisitSheetRequest } from '@/stores/visitSheetStore';
import { VisitDraftLoader } from './VisitDraftLoader';

export function VisitSheetHost(): ReactElement | null {
  const [request, setRequest] = useState<VisitSheetRequest | null>(null);

  useFocusEffect(
    useCallback(() => useVisitSheetStore.subscribe((state) => setRequest(state.request)), []),
  );

  return (
    request && (
      <VisitDraftLoader
        key={request.appointmentId}
        request={request}
        onClose={() => setRequest(null)}
      />
    )
  );
}
