import type { Category } from '@expat/contract/labels/categories';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { markerAnchorOffset } from '../../ports/maps';
import { FontScaleLimit, Icon, radius, space, Text, themedStyles } from '../../ui';
import { categoryIcons } from '../venues';
import { namedMarkerSize } from './landmark-layout';

interface PlaceMarkerProps {
  name: string;
  category: Category;
  variant: 'selected' | 'result' | 'landmark';
  /** Shown in place of the category icon. */
  number?: number;
}

export function PlaceMarker({ name, category, variant, number }: PlaceMarkerProps): ReactNode {
  const styles = useStyles();
  const isLandmark = variant === 'landmark';
  return (
    <FontScaleLimit limit="fixed">
      <View style={styles.marker}>
        <View style={styles.anchorBox}>
          <View style={[styles.disc, styles[variant]]}>
            {number === undefined ? (
              <Icon
                shape={categoryIcons[category]}
                size={isLandmark ? 13 : 17}
                tone={isLandmark ? 'muted' : 'onAccent'}
              />
            ) : (
              <MarkerNumber value={number} />
            )}
          </View>
        </View>
        <View style={[styles.nameBox, isLandmark ? styles.landmarkNameBox : styles.filledNameBox]}>
          <Text
            tone={isLandmark ? 'muted' : 'ink'}
            isStrong={!isLandmark}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
        </View>
      </View>
    </FontScaleLimit>
  );
}

/** A cluster's size, or a venue's number in a guide. */
export function NumberMarker({
  value,
  variant,
}: {
  value: number;
  variant: 'cluster' | 'result';
}): ReactNode {
  const styles = useStyles();
  return (
    <FontScaleLimit limit="fixed">
      <View style={styles.anchorBox}>
        <View style={[styles.disc, styles[variant]]}>
          {variant === 'cluster' && <Icon shape={Layers} size={14} tone="onAccent" />}
          <MarkerNumber value={value} />
        </View>
      </View>
    </FontScaleLimit>
  );
}

export function DeviceMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.anchorBox}>
      <View style={[styles.disc, styles.device]} />
    </View>
  );
}

function MarkerNumber({ value }: { value: number }): ReactNode {
  return (
    <Text variant="label" tone="onAccent">
      {value}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  marker: { width: namedMarkerSize.width, alignItems: 'center' },
  anchorBox: {
    minWidth: 2 * markerAnchorOffset,
    height: 2 * markerAnchorOffset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selected: { width: 40, height: 40, borderWidth: 3, backgroundColor: palette.brand },
  result: { width: 32, height: 32, backgroundColor: palette.brand },
  landmark: { width: 24, height: 24, backgroundColor: palette.surface },
  cluster: {
    flexDirection: 'row',
    gap: space.xs,
    height: 36,
    paddingHorizontal: 10,
    backgroundColor: palette.ink,
  },
  device: { width: 18, height: 18, borderWidth: 3, backgroundColor: palette.jade },
  nameBox: { maxWidth: '100%', borderRadius: space.sm },
  filledNameBox: { marginTop: -2, paddingHorizontal: 6, backgroundColor: palette.surface },
  landmarkNameBox: { marginTop: -9 },
  name: { fontSize: 11, lineHeight: 16 },
}));
