import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCamera } from '../../ports/maps';
import { IconButton, space } from '../../ui';
import { useDevicePosition } from '../geo';
import { useStrings } from './strings';

const minLocatedZoom = 15;

interface MapControlsProps {
  camera: MapCamera;
  onMove: (camera: MapCamera) => void;
}

export function MapControls({ camera, onMove }: MapControlsProps): ReactNode {
  const t = useStrings();
  const { requestPosition } = useDevicePosition();
  const changeZoom = (step: number): void => onMove({ ...camera, zoom: camera.zoom + step });

  async function moveToDevice(): Promise<void> {
    const center = await requestPosition();
    if (center) onMove({ center, zoom: Math.max(camera.zoom, minLocatedZoom) });
  }

  return (
    <View style={styles.controls}>
      <IconButton icon={Plus} label={t('zoomIn')} ground="surface" onPress={() => changeZoom(1)} />
      <IconButton icon={Minus} label={t('zoomOut')} ground="surface" onPress={() => changeZoom(-1)} />
      <IconButton
        icon={LocateFixed}
        label={t('goToMyLocation')}
        ground="surface"
        onPress={() => void moveToDevice()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { position: 'absolute', top: space.sm, right: space.sm } });
