import { copyFile, DocumentDirectoryPath, mkdir, readdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import type { Files } from '../src/ports/files';

const folder = `${DocumentDirectoryPath}/attachments`;
const pathOf = (name: string): string => `${folder}/${name}`;
const uriOf = (name: string): string => `file://${pathOf(name)}`;

export const files: Files = {
  async keep(sourceUri, name) {
    await mkdir(folder);
    // The library strips `file://` without decoding, and iOS keeps a picked video's name, such as "外滩 1.mov".
    const source = sourceUri.startsWith('file://') ? decodeURIComponent(sourceUri) : sourceUri;
    await copyFile(source, pathOf(name));
  },
  async list() {
    await mkdir(folder);
    return readdir(folder);
  },
  remove: (name) => unlink(pathOf(name)),
  uriOf,
  async asRequestBody(name) {
    // A missing file would otherwise look like a failed connection.
    await stat(pathOf(name));
    return { uri: uriOf(name) };
  },
};
