import type { Trip } from '@expat/contract/matching';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, LoadedScroll, Screen, Text } from '../../../ui';
import { useStrings } from '../strings';
import { TripCard } from './TripCard';
import { TripSheet } from './TripSheet';
import { useTrips } from './use-trips';

export function TripsScreen(): ReactNode {
  const t = useStrings();
  const query = useTrips();
  const [editor, setEditor] = useState<{ trip?: Trip }>();

  return (
    <Screen
      title={t('trips')}
      footer={<Button label={t('addTrip')} icon={Plus} onPress={() => setEditor({})} />}
    >
      <LoadedScroll query={query} gap="lg">
        {(trips) =>
          trips.length === 0 ? (
            <EmptyState icon={Plane} title={t('noTrips')} detail={t('tripsDetail')} />
          ) : (
            <>
              {trips.map((trip) => (
                <TripCard key={trip.id} trip={trip} onEdit={() => setEditor({ trip })} />
              ))}
              <Text variant="detail" tone="muted">
                {t('tripsDetail')}
              </Text>
            </>
          )
        }
      </LoadedScroll>
      {editor && <TripSheet trip={editor.trip} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
