import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStorage } from '../../hooks/useDbQuery';
import { useServices } from '../../hooks/useServices';
import { RecoveryScreen } from './RecoveryScreen';

/** Catches a screen that fails to render. A damaged database may first show itself that way. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  const { logError } = useServices();
  const { repairIfDamaged } = useStorage();

  function handleError(error: unknown) {
    logError('showing a screen', error);
    repairIfDamaged(error);
  }

  return (
    <ErrorBoundary
      onError={handleError}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen cause="screen" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
