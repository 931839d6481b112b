import type { VenueSummary } from '@expat/contract/venues';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation';
import { Column, radius, Row, space, Text, Touchable, useIsLargeText } from '../../ui';
import { VenueFacts } from './VenueFacts';
import { VenueName } from './VenueName';
import { VenuePicture } from './VenuePicture';

export const venueRowHeight = 96;

export interface VenueRowProps {
  venue: VenueSummary;
  /** Replaces opening the venue's page. */
  onPress?: () => void;
  /** Drawn outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  note?: string | null;
}

export function VenueRow({ venue, onPress, trailing, note }: VenueRowProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const openVenue = (): void => navigation.push('Venue', { venueId: venue.id });
  return (
    <Row gap="none">
      <Touchable
        label={null}
        onPress={() => (onPress ?? openVenue)()}
        style={[styles.content, !isLargeText && styles.row]}
      >
        <VenuePicture venue={venue} size="thumb" style={styles.picture} />
        <Column isFlexible={!isLargeText}>
          <VenueName venue={venue} numberOfLines={2} />
          <VenueFacts venue={venue} />
          {note ? (
            <Text variant="detail" tone="muted">
              {note}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 72, height: 72, borderRadius: radius.field },
});
