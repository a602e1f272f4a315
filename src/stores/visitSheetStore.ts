import { create } from 'zustand';

export interface VisitSheetRequest {
  appointmentId: string;
  isWalkIn?: boolean;
}

/** A toast outlives its screen, so its request goes to whichever screen has the focus. */
export const useVisitSheetStore = create<{ request: VisitSheetRequest | null }>(() => ({
  request: null,
}));

export function openVisitSheet(request: VisitSheetRequest): void {
  useVisitSheetStore.setState({ request });
}
