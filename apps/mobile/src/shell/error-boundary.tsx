import { Component, type ContextType, type ReactNode } from 'react';
import { PortsContext } from '../data/ports';
import { useStrings } from '../i18n/strings';
import { ErrorState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { shellStrings } from './strings';

/** Confines a crash to one screen, which then offers Retry and the way back. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  static override contextType = PortsContext;
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof PortsContext>)?.monitoring.report(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useStrings(shellStrings);
  return (
    <Screen>
      <ErrorState message={t.crashed} onRetry={onRetry} />
    </Screen>
  );
}
