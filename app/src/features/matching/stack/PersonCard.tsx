import type { StackCard } from '@expat/contract/matching';
import Plane from 'lucide-react-native/icons/plane';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../../i18n';
import { useNavigation } from '../../../navigation';
import { Button, Card, Column, Divider, Pill, Row, space } from '../../../ui';
import { ProfileDetails, ProfilePhotos, ProfileSummary, statusAppearance } from '../../profiles';
import { useStrings } from '../strings';
import { formatTripDates } from '../trips/format-trip-dates';
import { ReasonList } from './ReasonList';

// On a short screen the photo is cropped, so that the name and the reasons are visible without scrolling.
const summaryHeight = 200;
const minPhotoFraction = 0.58;

/** Only the top card renders the part below the fold. */
export function PersonCard({ card, isTop }: { card: StackCard; isTop: boolean }): ReactNode {
  const { profile, reasons, matchKind, trip } = card;
  const t = useStrings();
  const locale = useLocale();
  const navigation = useNavigation();
  const [height, setHeight] = useState<number>();

  return (
    <Card
      isBare
      style={styles.card}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <ScrollView directionalLockEnabled scrollEnabled={isTop}>
        <View>
          <ProfilePhotos
            photos={isTop ? profile.photos : profile.photos.slice(0, 1)}
            style={{ maxHeight: height && Math.max(height * minPhotoFraction, height - summaryHeight) }}
          />
          {trip && (
            <Row style={styles.trip}>
              <Pill
                icon={Plane}
                tone="gold"
                label={t('visiting', { dates: formatTripDates(trip, locale) })}
              />
            </Row>
          )}
        </View>
        <Column hasGutters gap="md" style={styles.body}>
          <ProfileSummary profile={profile} />
          {reasons.length > 0 && <ReasonList reasons={reasons} tone={statusAppearance[matchKind].tone} />}
          {isTop && (
            <Column gap="lg">
              <Divider />
              <ProfileDetails profile={profile} />
              <Button
                label={t('viewProfile')}
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('Member', { memberId: profile.id })}
              />
            </Column>
          )}
        </Column>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  trip: { position: 'absolute', bottom: space.md, left: space.md, right: space.md, pointerEvents: 'none' },
  body: { paddingTop: space.md, paddingBottom: space.lg },
});
