import type { ComponentType } from 'react';

export interface ScannerViewProps {
  /** Called repeatedly for as long as a QR code stays in view. */
  onScan: (content: string) => void;
  /** The camera failed to start. */
  onError: () => void;
}

export interface Scanner {
  /** A camera preview that fills its parent. Mount it only once the camera permission is granted. */
  View: ComponentType<ScannerViewProps>;
}
