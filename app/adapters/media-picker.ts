import { mediaLimits } from '@expat/contract/media';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { MediaPicker } from '../src/ports/media-picker';

export const mediaPicker: MediaPicker = {
  async pick({ source, kind, limit }) {
    // `compatible` asks iOS for JPEG and H.264, which every phone can show.
    const options = { mediaType: kind, videoQuality: 'high', assetRepresentationMode: 'compatible' } as const;
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await (source === 'camera'
      ? launchCamera({ ...options, durationLimit: mediaLimits.videoSeconds })
      : launchImageLibrary({ ...options, selectionLimit: limit }));

    if (errorCode === 'permission') return 'denied';
    if (errorCode) throw new Error(errorMessage ?? errorCode);
    // Older Android pickers ignore the selection limit.
    return assets
      .slice(0, limit)
      .flatMap(({ uri, width = 1, height = 1, fileSize, duration }) =>
        uri ? [{ uri, width, height, byteCount: fileSize, seconds: duration }] : [],
      );
  },
};
