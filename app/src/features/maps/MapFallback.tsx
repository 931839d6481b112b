import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Column, Notice } from '../../ui';
import { useStrings } from './strings';

export function MapFallback({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column isFlexible gap="xs">
      <Column hasGutters>
        <Notice icon={MapPinOff} text={useStrings()('mapUnavailable')} />
      </Column>
      {children}
    </Column>
  );
}
