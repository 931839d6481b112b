import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../ports/location';
import { markerAnchorOffset } from '../../ports/maps';
import {
  Button,
  Column,
  EmptyState,
  Field,
  type FieldProps,
  Pill,
  Row,
  Sheet,
  space,
  Text,
  themedStyles,
} from '../../ui';
import { useDevicePosition } from '../geo';
import { MapFrame } from './MapFrame';
import { MapPreview } from './previews';
import { useStrings } from './strings';
import { useLandmarks } from './use-landmarks';
import { useMapViewport } from './use-map-viewport';

interface PositionPickerProps extends FieldProps {
  value: Position | null;
  /** Where the map opens while `value` is null. */
  defaultCenter: Position;
  onChange: (position: Position) => void;
}

export function PositionPicker({ value, defaultCenter, onChange, ...field }: PositionPickerProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const { requestPosition } = useDevicePosition();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [isLocating, setLocating] = useState(false);

  async function pickDevicePosition(): Promise<void> {
    setLocating(true);
    const position = await requestPosition();
    setLocating(false);
    if (position) onChange(position);
  }

  function handleConfirm(position: Position): void {
    setSheetOpen(false);
    onChange(position);
  }

  return (
    <Field {...field} note={value && <Pill label={t('positionSet')} tone="jade" icon={MapPinCheck} />}>
      {value && <PositionPreview position={value} onPress={() => setSheetOpen(true)} />}
      <Row wraps>
        <Button
          label={t('pickOnMap')}
          icon={MapPin}
          variant="secondary"
          isCompact
          onPress={() => setSheetOpen(true)}
          style={styles.sourceButton}
        />
        <Button
          label={t('useMyLocation')}
          icon={LocateFixed}
          variant="secondary"
          isCompact
          isBusy={isLocating}
          onPress={() => void pickDevicePosition()}
          style={styles.sourceButton}
        />
      </Row>
      {isSheetOpen && (
        <Sheet title={t('pickOnMap')} isTall onClose={() => setSheetOpen(false)}>
          <PositionMap initialPosition={value ?? defaultCenter} onConfirm={handleConfirm} />
        </Sheet>
      )}
    </Field>
  );
}

function PositionPreview({ position, onPress }: { position: Position; onPress: () => void }): ReactNode {
  const t = useStrings();
  const viewport = useMapViewport([position]);
  const landmarks = useLandmarks(viewport, [position]);
  const target = { key: 'target', position, label: t('chosenPosition'), content: <Crosshair /> };
  return (
    <MapPreview viewport={viewport} markers={[...landmarks, target]} label={t('movePin')} onPress={onPress} />
  );
}

interface PositionMapProps {
  initialPosition: Position;
  onConfirm: (position: Position) => void;
}

function PositionMap({ initialPosition, onConfirm }: PositionMapProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const viewport = useMapViewport([initialPosition]);
  const landmarks = useLandmarks(viewport, []);
  const center = viewport.view?.current.center ?? initialPosition;

  return (
    <Column isFlexible gap="sm">
      <Column hasGutters>
        <Text variant="detail" tone="muted">
          {t('pickHint')}
        </Text>
      </Column>
      <MapFrame
        viewport={viewport}
        markers={landmarks}
        isInteractive
        fallback={
          <EmptyState icon={MapPinOff} title={t('pickerUnavailable')} detail={t('pickerUnavailableDetail')} />
        }
      >
        <View style={[StyleSheet.absoluteFill, styles.crosshairLayer]}>
          <Crosshair />
        </View>
        <Button
          label={t('confirmPosition')}
          onPress={() =>
            onConfirm({ lat: Number(center.lat.toFixed(6)), lng: Number(center.lng.toFixed(6)) })
          }
          style={styles.confirmButton}
        />
      </MapFrame>
    </Column>
  );
}

function Crosshair(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.crosshair}>
      <View style={styles.crosshairDot} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sourceButton: { flexGrow: 1 },
  confirmButton: { position: 'absolute', left: space.lg, right: space.lg, bottom: 40 },
  crosshairLayer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  crosshair: {
    width: 2 * markerAnchorOffset,
    height: 2 * markerAnchorOffset,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: markerAnchorOffset,
    borderWidth: 2,
    borderColor: palette.brand,
  },
  crosshairDot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.brand,
  },
}));
