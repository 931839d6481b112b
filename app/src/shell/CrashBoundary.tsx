import { onlineManager } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';
import { clearStoredCache } from '../data/queries/persistence';
import type { Device } from '../ports/device';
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
  device: Device;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.device.errorReporter.report(error);
  }

  /** A stored response may be the cause, so the cache is cleared if the server can refill it. */
  private async handleRetry(): Promise<void> {
    const { device } = this.props;
    if (onlineManager.isOnline()) {
      await clearStoredCache(device).catch((error) => device.errorReporter.report(error));
    }
    this.setState({ hasCrashed: false });
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => void this.handleRetry()} />
    ) : (
      this.props.children
    );
  }
}
