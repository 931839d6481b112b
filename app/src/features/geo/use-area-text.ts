import { type City, measureDistance, type Position } from '@expat/contract/geo';
import { useFormat } from '../../i18n';
import { getCompassDirection } from './compass';
import { useStrings } from './strings';
import { useCity } from './use-city';

/**
 * Text such as "3.2 km north of the centre", for venues without an address. Null if the centre is unknown,
 * which is when `venue` has no `city` and is outside the current city.
 */
export function useAreaText(venue: Position & { cityId: number; city?: City }): string | null {
  const t = useStrings();
  const format = useFormat();
  const { city: currentCity } = useCity();
  const city = venue.city ?? currentCity;
  if (city?.id !== venue.cityId) return null;
  return t(`${getCompassDirection(city, venue)}OfCentre`, {
    distance: format.distance(measureDistance(city, venue)),
  });
}
