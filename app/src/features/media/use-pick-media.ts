import { isVideoTooLong, type MediaErrorCode, mediaLimits, uploadSizeLimits } from '@expat/contract/media';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type LocalMedia, newId } from '../../data';
import { useErrorText } from '../../i18n';
import { useDevice } from '../../ports/device';
import type { Files } from '../../ports/files';
import type { MediaRequest, PickedMedia } from '../../ports/media-picker';
import { toast, useDialogs } from '../../ui';
import { useStrings } from './strings';

// Players and image loaders use the extension. The server inspects the bytes.
const fileExtensions = { photo: 'jpg', video: 'mp4' };

/** Saves an upload that the server would reject. The server checks again, since pickers may omit these values. */
function findLimitError(
  kind: LocalMedia['kind'],
  { byteCount = 0, seconds = 0 }: PickedMedia,
): MediaErrorCode | null {
  if (isVideoTooLong(seconds)) return 'video_too_long';
  return byteCount > uploadSizeLimits[kind].maxBytes ? uploadSizeLimits[kind].errorCode : null;
}

/** The picker's own files are temporary. */
async function copyToAppStorage(
  files: Files,
  kind: LocalMedia['kind'],
  item: PickedMedia,
): Promise<LocalMedia> {
  const id = newId();
  const file = `${id}.${fileExtensions[kind]}`;
  await files.keep(item.uri, file);
  return { id, kind, file, width: item.width || 1, height: item.height || 1 };
}

type OnPicked = (media: [LocalMedia, ...LocalMedia[]]) => void;
type PickMedia = (request: Omit<MediaRequest, 'source'>, onPicked: OnPicked) => void;

/** Offers the camera or the library, requests the permission, and explains a denial. */
export function usePickMedia(): PickMedia {
  const t = useStrings();
  const errorText = useErrorText();
  const { permissions, mediaPicker, files } = useDevice();
  const { confirm, showMenu } = useDialogs();

  function explainDenial(source: MediaRequest['source']): void {
    confirm({
      title: t(`${source}Denied`),
      message: t('howToAllow'),
      confirmLabel: t('openSettings'),
      cancelLabel: t('continueWithout'),
      onConfirm: () => void permissions.openSettings(),
    });
  }

  async function pickMedia(request: MediaRequest, onPicked: OnPicked): Promise<void> {
    const { source, kind } = request;
    const isGranted = await permissions.request(source === 'camera' ? 'camera' : 'photos');
    const items = isGranted ? await mediaPicker.pick(request) : 'denied';
    if (items === 'denied') return explainDenial(source);

    const code = items.map((item) => findLimitError(kind, item)).find(Boolean);
    if (code) toast.error(errorText({ code, details: mediaLimits }));

    const validItems = items.filter((item) => !findLimitError(kind, item));
    const [first, ...rest] = await Promise.all(validItems.map((item) => copyToAppStorage(files, kind, item)));
    if (first) onPicked([first, ...rest]);
  }

  return (request, onPicked) => {
    function pickFrom(source: MediaRequest['source']): void {
      pickMedia({ ...request, source }, onPicked).catch(() => toast.error(t('pickFailed')));
    }

    const isPhoto = request.kind === 'photo';
    showMenu({
      title: t(isPhoto ? 'addPhoto' : 'addVideo'),
      items: [
        { label: t(isPhoto ? 'takePhoto' : 'recordVideo'), icon: Camera, onPress: () => pickFrom('camera') },
        { label: t('chooseFromLibrary'), icon: Images, onPress: () => pickFrom('library') },
      ],
    });
  };
}
