import { countCharacters } from '@expat/contract/core/text';
import { position as positionSchema, type Position } from '@expat/contract/geo';
import type { Category } from '@expat/contract/labels/categories';
import type { Cuisine } from '@expat/contract/labels/cuisines';
import { partnerKind } from '@expat/contract/labels/partners';
import { type PartnerLink, partnerLink } from '@expat/contract/partner-links';
import { venueLimits } from '@expat/contract/venues';
import { z } from 'zod';
import { type CityLocator, roundPosition } from '../geo/index.ts';
import type { VenueNames } from '../venues/index.ts';
import { parseCategory, parseCuisines } from './classify.ts';
import { getOptionalText, parseAddresses, parseNames, type VenueAddresses } from './parse-names.ts';
import { parseCoordinate, parseOsmId, parsePriceLevel } from './parse-values.ts';
import { getField, RecordError, type SourceRecord } from './source-record.ts';

type TextFields = Record<keyof VenueNames | keyof VenueAddresses | 'phone' | 'hours', string | null>;

/** What a file says about a venue. Null means that it does not say. */
export interface ImportedFields extends TextFields, Position {
  cityId: number;
  category: Category | null;
  cuisines: Cuisine[] | null;
  priceLevel: number | null;
  links: PartnerLink[] | null;
}

export interface ImportedVenue {
  location: string;
  /** Set for a row that `export-venues` wrote. */
  id: string | null;
  osmId: string | null;
  isClosed: boolean;
  isVerified: boolean;
  fields: ImportedFields;
}

const { nameLength, addressLength, phoneLength, hoursLength } = venueLimits;
const maxLengths: Record<keyof TextFields, number> = {
  nameEn: nameLength,
  nameZh: nameLength,
  nameLocal: nameLength,
  addressEn: addressLength,
  addressLocal: addressLength,
  phone: phoneLength,
  hours: hoursLength,
};
const textFieldNames = Object.keys(maxLengths) as (keyof TextFields)[];
const uuidPattern = z.regexes.uuid();

function parsePosition(record: SourceRecord): Position {
  const [lat, lng] = [getOptionalText(record, 'lat'), getOptionalText(record, 'lng')];
  if (!lat || !lng) throw new RecordError('no position');
  const position = { lat: parseCoordinate(lat, 'lat'), lng: parseCoordinate(lng, 'lng') };
  if (positionSchema.safeParse(position).success) return roundPosition(position);

  const isSwapped = positionSchema.safeParse({ lat: position.lng, lng: position.lat }).success;
  const message = isSwapped
    ? 'lat is out of range; lat and lng may be swapped'
    : 'position is not in WGS-84 degrees';
  throw new RecordError(message, `lat ${lat}, lng ${lng}`);
}

/** The text of an exported row is already in its columns, so it is taken verbatim. */
function parseTextFields(record: SourceRecord, regionCode: string, isExported: boolean): TextFields {
  const fields = isExported
    ? (Object.fromEntries(textFieldNames.map((name) => [name, getField(record, name) ?? null])) as TextFields)
    : {
        ...parseNames(record, regionCode),
        ...parseAddresses(record, regionCode),
        phone: getOptionalText(record, 'phone'),
        hours: getOptionalText(record, 'hours'),
      };
  if (!fields.nameEn && !fields.nameZh && !fields.nameLocal) throw new RecordError('no name');
  for (const name of textFieldNames) {
    const [text, maxLength] = [fields[name] ?? '', maxLengths[name]];
    if (text.length > maxLength && countCharacters(text) > maxLength) {
      throw new RecordError(`${name} is longer than ${maxLength} characters`, text);
    }
  }
  return fields;
}

function parseLinks({ values }: SourceRecord): PartnerLink[] | null {
  const links = partnerKind.options.flatMap((kind) => {
    const url = values.get(`${kind}url`);
    if (!url) return [];
    const link = partnerLink.safeParse({ kind, url }).data;
    if (!link) throw new RecordError(`${kind}_url is not an https URL`, url);
    return link;
  });
  return links.length > 0 ? links : null;
}

function findOsmId(record: SourceRecord): string | null {
  const id = getField(record, 'id') ?? '';
  // In a plain `id` column, "7" or "R7" is the file's own row number.
  const text = /^(osm|node|way|relation)/i.test(id) ? id : getField(record, 'osmId');
  return text ? parseOsmId(text, getField(record, 'osmType')) : null;
}

/** Throws a `RecordError` if the record cannot become a venue. */
export async function parseRecord(record: SourceRecord, locateCity: CityLocator): Promise<ImportedVenue> {
  if (record.error) throw record.error;
  const position = parsePosition(record);
  const city = await locateCity(position);
  if (!city) throw new RecordError('no city at the position', `lat ${position.lat}, lng ${position.lng}`);

  const id = uuidPattern.exec(getField(record, 'id') ?? '')?.[0].toLowerCase() ?? null;
  const isExported = id !== null && !getField(record, 'name') && !getField(record, 'address');
  const priceLevel = getOptionalText(record, 'priceLevel');
  return {
    location: record.location,
    id,
    osmId: findOsmId(record),
    isClosed: isExported && record.values.get('status') === 'closed',
    isVerified: isExported && record.values.get('verified') === 'yes',
    fields: {
      ...parseTextFields(record, city.regionCode, isExported),
      ...position,
      cityId: city.id,
      category: parseCategory(record),
      cuisines: parseCuisines(record),
      priceLevel: priceLevel ? parsePriceLevel(priceLevel) : null,
      links: parseLinks(record),
    },
  };
}
