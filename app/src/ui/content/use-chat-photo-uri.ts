import type { InputOf } from '@expat/contract/core/endpoint';
import { media } from '@expat/contract/media';
import { useQuery } from '@tanstack/react-query';
import { keyOf } from '../../data/queries/keys';
import { useServices } from '../../data/services';

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(blob);
  });
}

/** Chat photos are fetched with the token and held in the account's memory, not in the shared image cache. */
export function useChatPhotoUri(input: InputOf<typeof media.chatPhotoFile>): string | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: keyOf(media.chatPhotoFile, input),
    queryFn: async () => toDataUri(await api.download(media.chatPhotoFile, input)),
    staleTime: Infinity,
  }).data;
}
