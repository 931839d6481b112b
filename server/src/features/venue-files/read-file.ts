import { open } from 'node:fs/promises';
import { OperatorError } from '../../platform/operator-error.ts';
import { readCsvRecords } from './read-csv.ts';
import { readGeoJsonRecords } from './read-geojson.ts';
import type { SourceRecord } from './source-record.ts';

const maxFileMegabytes = 200;

function createDecoder(encoding: string): (bytes?: Buffer) => string {
  let decoder: InstanceType<typeof TextDecoder>;
  try {
    decoder = new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new OperatorError(
      `--encoding "${encoding}" is unknown. Use, for example, utf-8, gb18030, big5 or utf-16le.`,
    );
  }
  return (bytes) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new OperatorError(
        `The file is not valid ${encoding}. Pass its encoding with --encoding: gb18030 for CSV from Chinese Excel, ` +
          'windows-1252 for CSV from Western Excel, or utf-16le for "Unicode Text".',
      );
    }
  };
}

/** Streams the records of a GeoJSON or CSV file. Throws an `OperatorError` if the file as a whole is unusable. */
export async function* readRecords(path: string, encoding: string): AsyncGenerator<SourceRecord> {
  const decodeBytes = createDecoder(encoding);
  await using file = await open(path).catch((error: Error) => {
    throw new OperatorError(`Cannot open the file: ${error.message}`);
  });
  const stats = await file.stat();
  if (!stats.isFile()) throw new OperatorError(`${path} is not a regular file.`);
  if (stats.size > maxFileMegabytes * 2 ** 20) {
    throw new OperatorError(
      `The file is larger than the limit of ${maxFileMegabytes} MB. Split it into several.`,
    );
  }

  const { buffer, bytesRead } = await file.read(Buffer.alloc(2 ** 16));
  const headBytes = buffer.subarray(0, bytesRead);
  if (headBytes.toString('latin1', 0, 4) === 'PK\x03\x04') {
    throw new OperatorError('The file is a workbook or a ZIP archive. Save or extract it as CSV or GeoJSON.');
  }
  const head = decodeBytes(headBytes);
  if (!head.trim()) throw new OperatorError('The file is empty.');

  async function* readText(offset: number): AsyncGenerator<string> {
    yield head.slice(offset);
    for await (const bytes of file.createReadStream({ start: bytesRead })) yield decodeBytes(bytes as Buffer);
    yield decodeBytes();
  }

  const isJson = /\.(geo)?json$/i.test(path) || /^\s*(\{\s*["}]|\[\s*[{\]])/.test(head);
  yield* isJson ? readGeoJsonRecords(readText(0)) : readCsvRecords(head, readText);
}
