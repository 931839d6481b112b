import type { Location } from '../../../app/src/ports/location';

export const location: Location = {
  current: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        {
          timeout: 8000,
        },
      );
    }),
};
