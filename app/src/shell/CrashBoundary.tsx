import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';
import type { ErrorReporter } from '../ports/error-reporter';
import { Column, EmptyState } from '../ui';

/** In both languages, since the failure may have come before the choice of one was read. */
export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Column isFlexible justify="center">
      <EmptyState
        icon={CloudAlert}
        title={'Something went wrong\n出了点问题'}
        detail={'Your drafts are safe.\n你的草稿都还在。'}
        action={{ label: 'Try again / 重试', onPress: onRetry }}
      />
    </Column>
  );
}

interface CrashBoundaryProps {
  errorReporter: ErrorReporter;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.errorReporter.report(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
