import { media, type PhotoSize } from '@expat/contract/media';
import { type ReactNode, useMemo } from 'react';
import { Image, type ImageProps, type ImageStyle, type StyleProp, View } from 'react-native';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { type FormPhoto, isLocal } from '../../data/local-media';
import { useServices } from '../../data/services';
import { useDevice } from '../../ports/device';
import { usePalette } from '../theme/styles';
import { useChatPhotoUri } from './use-chat-photo-uri';

// Hermes has it, though React Native's types leave it out.
declare function atob(base64: string): string;

interface PictureProps {
  photo: FormPhoto;
  size: PhotoSize;
  /** Set for a chat photo. */
  matchId?: string;
  /** `contain` shows the whole photo, with no placeholder behind it. */
  fit?: 'cover' | 'contain';
  /** Gives it its size. */
  style?: StyleProp<ImageStyle>;
}

function averageColour(placeholder: string): string {
  const { r, g, b } = thumbHashToAverageRGBA(
    Uint8Array.from(atob(placeholder), (byte) => byte.charCodeAt(0)),
  );
  return `rgb(${[r, g, b].map((channel) => Math.round(channel * 255)).join()})`;
}

/** A photo over its placeholder colour. Whatever holds it gives it its label. */
export function Picture({ photo, size, matchId, fit = 'cover', style }: PictureProps): ReactNode {
  const { api } = useServices();
  const { files } = useDevice();
  const { inset } = usePalette();
  const backgroundColor = useMemo(
    () => (isLocal(photo) ? inset : averageColour(photo.placeholder)),
    [photo, inset],
  );
  const image: ImageProps = {
    'aria-hidden': true,
    resizeMode: fit,
    style: [fit === 'cover' && { backgroundColor }, style],
  };

  if (isLocal(photo)) return <Image {...image} source={{ uri: files.uriOf(photo.file) }} />;
  const input = { photoId: photo.id, size };
  if (matchId) return <ChatImage {...image} input={{ ...input, matchId }} />;
  return <Image {...image} source={{ uri: api.urlOf(media.photoFile, input) }} />;
}

function ChatImage({
  input,
  ...image
}: ImageProps & { input: Parameters<typeof useChatPhotoUri>[0] }): ReactNode {
  const uri = useChatPhotoUri(input);
  return uri ? <Image {...image} source={{ uri }} /> : <View style={image.style} />;
}
