import { expect, test, vi } from 'vitest';
import { files } from '../../app/adapters/files.ts';

const copyFile = vi.hoisted(() => vi.fn());
vi.mock('@dr.pogodin/react-native-fs', () => ({
  copyFile,
  mkdir: vi.fn(),
  DocumentDirectoryPath: '/documents',
}));

test.each([
  ['decodes a file URL', 'file:///tmp/%E5%A4%96%E6%BB%A9%201.mov', 'file:///tmp/外滩 1.mov'],
  ['leaves a content URI encoded', 'content://media/video%3A1', 'content://media/video%3A1'],
])('copying picked media %s', async (_name, sourceUri, expectedSource) => {
  await files.keep(sourceUri, 'video.mp4');

  expect(copyFile).toHaveBeenLastCalledWith(expectedSource, '/documents/attachments/video.mp4');
});
