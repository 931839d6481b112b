import { type City, city as citySchema } from '@expat/contract/geo';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtom, useSetAtom } from 'jotai';
import { preferenceAtom, useServices } from '../../data';
import { useDevice } from '../../ports/device';
import { detectCity } from './detect-city';
import { createPositionQuery, useDevicePosition } from './use-device-position';

/** `detected` clears the manual choice, so that the city follows the member when they travel. */
export type CitySource = 'manual' | 'detected';

interface CurrentCity {
  /** Null while `isDetecting`, and when the member has to choose. */
  city: City | null;
  isDetecting: boolean;
  setCity: (city: City, source?: CitySource) => void;
}

const manualCityAtom = preferenceAtom<City | null>('city', citySchema.nullable(), null);
// Stored too, so that the app opens on a city at once, and offline.
const detectedCityAtom = preferenceAtom<City | null>('detectedCity', citySchema.nullable(), null);

/** The last manual choice, else the city of the phone's location if granted, else that of its IP address. */
export function useCity(): CurrentCity {
  const { api } = useServices();
  const device = useDevice();
  const queryClient = useQueryClient();
  const [manualCity, setManualCity] = useAtom(manualCityAtom);
  const [detectedCity, setDetectedCity] = useAtom(detectedCityAtom);

  const { isLoading, isFetched } = useQuery({
    queryKey: ['detected city'],
    async queryFn() {
      const city = await detectCity(api, await queryClient.fetchQuery(createPositionQuery(device)));
      setDetectedCity(city);
      return city;
    },
    enabled: manualCity === null,
    staleTime: 30 * 60_000,
    // Every search result row uses this hook, and each would repeat a failed request.
    retryOnMount: false,
  });

  const city = manualCity ?? detectedCity;
  return {
    city,
    // Only the first attempt counts, so that a retry does not replace an open form with a skeleton.
    isDetecting: city === null && isLoading && !isFetched,
    setCity: (selected, source) => setManualCity(source === 'detected' ? null : selected),
  };
}

interface CityRequest {
  requestCity: () => void;
  isLocating: boolean;
  hasFailed: boolean;
}

/** Detects the city on request: it prompts for the location permission and falls back to the IP address. */
export function useCityRequest(onDetected: (city: City) => void): CityRequest {
  const { api } = useServices();
  const { requestPosition } = useDevicePosition();
  const setDetectedCity = useSetAtom(detectedCityAtom);
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: async () => detectCity(api, await requestPosition()),
  });

  function handleResult(city: City | null): void {
    if (!city) return;
    setDetectedCity(city);
    onDetected(city);
  }

  return {
    requestCity: () => mutate(undefined, { onSuccess: handleResult }),
    isLocating: isPending,
    hasFailed: isError || data === null,
  };
}
