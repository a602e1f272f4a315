import type { ReactNode } from 'react';
import { useStartup } from '@/hooks/useStartup';
import { FatalErrorScreen } from './FatalErrorScreen';

interface StartupGateProps {
  children: ReactNode;
}

export function StartupGate({ children }: StartupGateProps): ReactNode {
  const { status, retry } = useStartup();
  if (status === 'error') return <FatalErrorScreen cause="startup" onRetry={retry} />;
  return status === 'success' ? children : null;
}
