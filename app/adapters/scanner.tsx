import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import type { Scanner, ScannerViewProps } from '../src/ports/scanner';

// The library's default of 2 seconds would delay the next guest's code.
const scanIntervalMs = 400;

function ScannerView({ onScan, onError }: ScannerViewProps): ReactNode {
  return (
    <Camera
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={scanIntervalMs}
      onReadCode={({ nativeEvent }) => onScan(nativeEvent.codeStringValue)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const scanner: Scanner = { View: ScannerView };
