import GetLocation from 'react-native-get-location';
import type { Location } from '../src/ports/location';

export const location: Location = {
  async current() {
    const fix: { latitude: number; longitude: number } = await GetLocation.getCurrentPosition({
      enableHighAccuracy: false,
      timeout: 8000,
    });
    return { lat: fix.latitude, lng: fix.longitude };
  },
};
