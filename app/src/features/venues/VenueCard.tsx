import type { VenueSummary } from '@expat/contract/venues';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useNavigation } from '../../navigation';
import { radius, space, Touchable } from '../../ui';
import { SaveVenueButton } from './SaveVenueButton';
import { VenueFacts } from './VenueFacts';
import { VenueName } from './VenueName';
import { VenuePicture } from './VenuePicture';

interface VenueCardProps {
  venue: VenueSummary;
  /** The default suits a `Rail`. */
  width?: DimensionValue;
}

export function VenueCard({ venue, width = 232 }: VenueCardProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={{ width }}>
      <Touchable
        label={null}
        onPress={() => navigation.push('Venue', { venueId: venue.id })}
        style={styles.card}
      >
        <VenuePicture venue={venue} size="card" style={styles.picture} />
        <VenueName venue={venue} numberOfLines={1} />
        <VenueFacts venue={venue} />
      </Touchable>
      <SaveVenueButton venue={venue} ground="surface" style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  picture: { aspectRatio: 3 / 2, marginBottom: 6, borderRadius: radius.card },
  saveButton: { position: 'absolute', top: space.xs, right: space.xs },
});
