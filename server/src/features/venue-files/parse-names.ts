import { hasHan } from '../../platform/search-text.ts';
import {
  assignNames,
  classifyName,
  hasNonLatinLetter,
  splitBilingualText,
  type VenueNames,
} from '../venues/index.ts';
import { isPlaceholder } from './parse-values.ts';
import { type Field, getField, type SourceRecord } from './source-record.ts';

export type VenueAddresses = Record<'addressEn' | 'addressLocal', string | null>;

/** The value of an optional text field, or null if it is empty or a placeholder. */
export function getOptionalText(record: SourceRecord, field: Field): string | null {
  const value = getField(record, field);
  return value && !isPlaceholder(value) ? value : null;
}

/** A column of a stated language wins. The plain `name` fills the languages that remain. */
export function parseNames(record: SourceRecord, regionCode: string): VenueNames {
  const englishParts = splitBilingualText(getOptionalText(record, 'nameEn') ?? '');
  const chineseParts = splitBilingualText(getOptionalText(record, 'nameZh') ?? '');
  const stated = {
    nameEn: englishParts.find((part) => part && !hasNonLatinLetter(part)),
    nameZh: chineseParts.find(hasHan),
    nameLocal: getOptionalText(record, 'nameLocal'),
  };
  const otherParts = [
    ...splitBilingualText(getOptionalText(record, 'name') ?? ''),
    ...englishParts,
    ...chineseParts,
  ].filter(
    (part) =>
      part !== stated.nameEn &&
      part !== stated.nameLocal &&
      (part !== stated.nameZh || part === getField(record, 'name')),
  );
  const inferred = assignNames(otherParts, regionCode);
  return {
    nameEn: stated.nameEn ?? inferred.nameEn,
    nameZh: stated.nameZh ?? inferred.nameZh,
    nameLocal: stated.nameLocal ?? inferred.nameLocal,
  };
}

/** Builds an address in each language of the OpenStreetMap `addr:*` tags. */
function composeAddresses({ values }: SourceRecord): string[] {
  const houseNumber = values.get('addrhousenumber') ?? '';
  const districts = splitBilingualText(values.get('addrdistrict') ?? '');
  const streets = ['addrstreeten', 'addrstreetzh', 'addrstreet'].flatMap((key) =>
    splitBilingualText(values.get(key) ?? ''),
  );
  return streets
    .filter(Boolean)
    .map((street) =>
      hasHan(street)
        ? `${districts.find(hasHan) ?? ''}${street}${houseNumber.replace(/\d[a-z]?$/i, '$&号')}`
        : [`${houseNumber} ${street}`.trim(), values.get('addrpostcode')].filter(Boolean).join(', '),
    );
}

export function parseAddresses(record: SourceRecord, regionCode: string): VenueAddresses {
  const addresses = [
    ...splitBilingualText(getOptionalText(record, 'address') ?? ''),
    ...composeAddresses(record),
  ].filter(Boolean);
  const isEnglish = (address: string): boolean => classifyName(address, regionCode) === 'nameEn';
  return {
    addressEn: getOptionalText(record, 'addressEn') ?? addresses.find(isEnglish) ?? null,
    addressLocal:
      getOptionalText(record, 'addressLocal') ?? addresses.find((address) => !isEnglish(address)) ?? null,
  };
}
