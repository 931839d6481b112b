import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type LocalMedia, newId } from '../../data';
import { type Device, useDevice } from '../../ports/device';
import type { MediaRequest } from '../../ports/media-picker';
import { toast, useDialogs } from '../../ui';
import { useStrings } from './strings';

// Players and image loaders go by the ending. The server goes by the bytes.
const fileEndings = { photo: 'jpg', video: 'mp4' };

/** The picker's own files are temporary, so each is copied into the app's storage. */
async function pickAndKeep(
  { permissions, mediaPicker, files }: Device,
  request: MediaRequest,
): Promise<LocalMedia[] | 'denied'> {
  if (!(await permissions.request(request.source === 'camera' ? 'camera' : 'photos'))) return 'denied';
  const picked = await mediaPicker.pick(request);
  if (picked === 'denied') return picked;

  return Promise.all(
    picked.map(async ({ uri, width, height }) => {
      const id = newId();
      const file = `${id}.${fileEndings[request.kind]}`;
      await files.keep(uri, file);
      return { id, kind: request.kind, file, width: width || 1, height: height || 1 };
    }),
  );
}

type PickMedia = (
  wanted: Omit<MediaRequest, 'source'>,
  onPicked: (media: [LocalMedia, ...LocalMedia[]]) => void,
) => void;

/** Offers the camera or the library, asks for the permission, and explains a refusal. */
export function usePickMedia(): PickMedia {
  const t = useStrings();
  const device = useDevice();
  const { confirm, showMenu } = useDialogs();

  function explainRefusal(source: MediaRequest['source']): void {
    confirm({
      title: t(`${source}Denied`),
      message: t('howToAllow'),
      confirmLabel: t('openSettings'),
      cancelLabel: t('continueWithout'),
      onConfirm: () => void device.permissions.openSettings(),
    });
  }

  return (wanted, onPicked) => {
    function pickFrom(source: MediaRequest['source']): void {
      pickAndKeep(device, { ...wanted, source }).then(
        (outcome) => {
          if (outcome === 'denied') return explainRefusal(source);
          const [first, ...rest] = outcome;
          if (first) onPicked([first, ...rest]);
        },
        () => toast.error(t('pickFailed')),
      );
    }

    const isPhoto = wanted.kind === 'photo';
    showMenu({
      title: t(isPhoto ? 'addPhoto' : 'addVideo'),
      items: [
        { label: t(isPhoto ? 'takePhoto' : 'recordVideo'), icon: Camera, onPress: () => pickFrom('camera') },
        { label: t('chooseFromLibrary'), icon: Images, onPress: () => pickFrom('library') },
      ],
    });
  };
}
