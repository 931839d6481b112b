import { open } from 'node:fs/promises';

const minBoxSize = 8;
// A fragmented three-minute video has a few thousand top-level boxes.
const maxBoxCount = 20_000;

/**
 * True if a media data box of the HEIC, MP4 or MOV file at `path` extends past the end of the file. Neither
 * decoder reports this: libheif renders missing tiles black, and mediabunny drops missing samples.
 */
export async function isContainerTruncated(path: string): Promise<boolean> {
  await using file = await open(path);
  const { size: fileSize } = await file.stat();
  const header = Buffer.alloc(16);

  for (let offset = 0, boxCount = 0; offset < fileSize && boxCount < maxBoxCount; boxCount++) {
    await file.read(header.fill(0), { position: offset });
    // A size of 1 means that a 64-bit size follows the type; 0 means that the box ends with the file.
    const shortSize = header.readUInt32BE(0);
    const boxSize = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize;
    if (boxSize < minBoxSize) return false;
    offset += boxSize;
    if (offset > fileSize) return header.toString('latin1', 4, 8) === 'mdat';
  }
  return false;
}
