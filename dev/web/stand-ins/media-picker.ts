import { mediaPicker as phoneMediaPicker } from '../../../app/adapters/media-picker';
import type { MediaPicker, PickedMedia } from '../../../app/src/ports/media-picker';

function chooseVideoFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'video/*' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Omits the duration, as some Android pickers do, so the preview exercises the server's length check. */
function describeVideo(file: File): Promise<PickedMedia> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(file) });
    video.onloadedmetadata = video.onerror = () =>
      resolve({ uri: video.src, width: video.videoWidth, height: video.videoHeight, byteCount: file.size });
  });
}

/** The library's browser build picks only photos, and its camera loads icons from the internet. */
export const mediaPicker: MediaPicker = {
  async pick(request) {
    if (request.kind === 'photo') return phoneMediaPicker.pick({ ...request, source: 'library' });
    const file = await chooseVideoFile();
    return file ? [await describeVideo(file)] : [];
  },
};
