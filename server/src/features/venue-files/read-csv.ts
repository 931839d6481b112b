import { pipeline } from 'node:stream';
import { CsvError, type Options, parse } from 'csv-parse';
import { OperatorError } from '../../platform/operator-error.ts';
import { cleanValue } from './parse-values.ts';
import { type Field, fieldKeys, normaliseKey, RecordError, type SourceRecord } from './source-record.ts';
import { unescapeFormula } from './spreadsheet-text.ts';

interface Header {
  /** The index in the text at which the header line starts. */
  offset: number;
  lineNumber: number;
  delimiter: string;
}

const delimiters = [',', ';', '\t', '|', '，'];
const requiredFields: Field[][] = [['name', 'nameEn', 'nameZh', 'nameLocal'], ['lat'], ['lng']];
const knownKeys = new Set(Object.values(fieldKeys).flat());
const parserOptions: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 2 ** 20,
};

const countLineBreaks = (text: string): number => text.match(/\r\n?|\n/g)?.length ?? 0;

/** The first line that names the required columns is the header, and shows the delimiter. */
function findHeader(head: string): Header {
  for (const line of head.matchAll(/[^\r\n]+/g)) {
    const delimiter = delimiters.find((candidate) => {
      const keys = line[0].split(candidate).map(normaliseKey);
      return requiredFields.every((fields) =>
        fields.some((field) => fieldKeys[field].some((key) => keys.includes(key))),
      );
    });
    if (delimiter)
      return { offset: line.index, lineNumber: countLineBreaks(head.slice(0, line.index)) + 1, delimiter };
  }
  throw new OperatorError(
    head.includes('\0')
      ? 'The file contains NUL bytes. If it is UTF-16 text, pass --encoding utf-16le.'
      : 'No header row was found. A CSV file needs the columns name (名称), lat (纬度) and lng (经度).',
  );
}

function parseHeaderKeys(cells: string[], lineNumber: number): string[] {
  const titles = cells.map((cell) => cell.trim().toLowerCase());
  const repeated = titles.find(
    (title, index) => knownKeys.has(normaliseKey(title)) && titles.indexOf(title) < index,
  );
  if (repeated)
    throw new OperatorError(`The header on line ${lineNumber} has the column "${repeated}" twice.`);
  return cells.map(normaliseKey);
}

function buildRecord(keys: string[], cells: string[], lineNumber: number): SourceRecord {
  const record: SourceRecord = { location: `line ${lineNumber}`, values: new Map() };
  for (const [index, cell] of cells.entries()) {
    const [key, value] = [keys[index], unescapeFormula(cleanValue(cell))];
    if (!value) continue;
    if (key === undefined)
      record.error = new RecordError(
        'more cells than the header has; quote values that contain the delimiter',
      );
    else if (!record.values.has(key)) record.values.set(key, value);
  }
  return record;
}

/** `head` is the start of the file's text, and `readText` streams that text from an offset within `head`. */
export async function* readCsvRecords(
  head: string,
  readText: (offset: number) => AsyncIterable<string>,
): AsyncGenerator<SourceRecord> {
  const header = findHeader(head);
  // A stream error also ends the iteration below, so the callback has nothing to do.
  const rows = pipeline(
    readText(header.offset),
    parse({ ...parserOptions, delimiter: header.delimiter }),
    () => undefined,
  );
  let { lineNumber } = header;
  let keys: string[] | undefined;

  try {
    for await (const cells of rows as AsyncIterable<string[]>) {
      if (!keys) keys = parseHeaderKeys(cells, lineNumber);
      else if (cells.some(cleanValue)) yield buildRecord(keys, cells, lineNumber);
      lineNumber += 1 + countLineBreaks(cells.join());
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `The file is not valid CSV at or after line ${lineNumber}. Look for an unclosed quote (${error.code}).`,
    );
  }
}
