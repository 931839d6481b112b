import type { Files } from '../../../app/src/ports/files';

/** Keeps files in the browser's private file system, so that they outlast a reload as a phone's outlast a restart. */
export async function openFiles(): Promise<Files> {
  const folder = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('attachments', { create: true });
  const uris = new Map<string, string>();
  const read = async (name: string): Promise<File> => (await folder.getFileHandle(name)).getFile();
  const remember = async (name: string): Promise<void> =>
    void uris.set(name, URL.createObjectURL(await read(name)));
  for await (const name of folder.keys()) await remember(name);

  return {
    async keep(sourceUri, name) {
      const [source, copy] = await Promise.all([
        fetch(sourceUri),
        folder.getFileHandle(name, { create: true }),
      ]);
      await source.body?.pipeTo(await copy.createWritable());
      await remember(name);
    },
    list: () => Promise.resolve([...uris.keys()]),
    async remove(name) {
      uris.delete(name);
      await folder.removeEntry(name);
    },
    uriOf: (name) => uris.get(name) ?? '',
    asRequestBody: read,
  };
}
