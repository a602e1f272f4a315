import { create } from 'zustand';

export interface VisitSheetRequest {
  appointmentId: string;
  /** A walk-in has no booked services, so the sheet starts by asking for them. */
  isWalkIn?: boolean;
  /** Called when the sheet closes without saving. */
  onDismiss?: () => void;
}

/** A toast outlives its screen, so its request goes to whichever screen has the focus. */
export const useVisitSheetStore = create<{ request: VisitSheetRequest | null }>(() => ({
  request: null,
}));

export function openVisitSheet(request: VisitSheetRequest): void {
  useVisitSheetStore.setState({ request });
}
