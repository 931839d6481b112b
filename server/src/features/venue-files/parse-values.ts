import { cleanText } from '@expat/contract/core/text';
import { RecordError } from './source-record.ts';

const number = String.raw`\d+(?:\.\d*)?|\.\d+`;
const coordinatePattern = new RegExp(
  `^(?<prefix>[-+NSEW]?)(?<degrees>(?:${number})(?:E[-+]?\\d+)?)` +
    `(?:°(?:(?<minutes>${number})['′’](?:(?<seconds>${number})(?:["”]|['′’]{2}))?)?)?(?<suffix>[NSEW]?)$`,
);
const hemispheres = { lat: ['N', 'S'], lng: ['E', 'W'] };

export function cleanValue(value: string): string {
  return cleanText(value).replace(/\s+/g, ' ').normalize('NFC');
}

/** Whether `value` is one of the ways in which people and programs write "unknown". */
export function isPlaceholder(value: string): boolean {
  return /^(null|none|nan|#?n\/a|na|\\n|[-–—?]+|无|暂无)$/i.test(value);
}

/** Parses degrees written as 31.23, 31,23, 31.23°N or 31°13′48″N. */
export function parseCoordinate(text: string, axis: 'lat' | 'lng'): number {
  if (/^-?\d+\.\d+$/.test(text)) return Number(text);
  const normalised = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(?<!\d)\s|\s(?!\d)/g, '')
    .replace(/[−–]/, '-')
    .replace(/[,。]/, '.');
  const {
    prefix = '',
    degrees,
    minutes = 0,
    seconds = 0,
    suffix = '',
  } = coordinatePattern.exec(normalised)?.groups ?? {};
  const sign = prefix + suffix;
  if (
    degrees === undefined ||
    !['', '+', '-', ...hemispheres[axis]].includes(sign) ||
    +minutes >= 60 ||
    +seconds >= 60
  ) {
    throw new RecordError(`${axis} is not a number of degrees`, text);
  }
  return (+degrees + +minutes / 60 + +seconds / 3600) * (['-', 'S', 'W'].includes(sign) ? -1 : 1);
}

/** Parses 1 to 4, or that many currency signs. */
export function parsePriceLevel(text: string): number {
  const normalised = text.normalize('NFKC');
  if (/^[¥$€£]{1,4}$/.test(normalised)) return normalised.length;
  if (/^[1-4]([.,]0+)?$/.test(normalised)) return Number.parseInt(normalised);
  throw new RecordError('price_level is not 1 to 4, or ¥ to ¥¥¥¥', text);
}

const osmTypes: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

/** Normalises to "node/123", or to "123" when the element type is unknown, as in Geofabrik's files. */
export function parseOsmId(text: string, elementType = ''): string | null {
  const match = /^(?:osm[_:/-]?)?(node|way|relation|[nwr])?[_:/ -]?(\d{1,15})(?:\.0+)?$/i.exec(text);
  if (!match?.[2]) return null;
  const type = osmTypes[(match[1] ?? elementType).charAt(0).toLowerCase()];
  return type ? `${type}/${match[2]}` : match[2];
}
