import { convertToSimplified } from '../../platform/search-text.ts';

/** A CSV row or a GeoJSON feature. */
export interface SourceRecord {
  /** Such as "line 12" or "feature 3". */
  location: string;
  /** The non-empty values, by `normaliseKey` of their column or property. */
  values: Map<string, string>;
  /** Set when the reader has already found the record unusable. */
  error?: RecordError;
}

/** Why one record is skipped. The summary groups records by `message`, and lists `detail` for each. */
export class RecordError extends Error {
  readonly detail: string | undefined;

  constructor(message: string, detail?: string) {
    super(message);
    this.detail = detail;
  }
}

/** "Name (EN)", "name:en" and "nameEn" all become "nameen". */
export function normaliseKey(key: string): string {
  if (/^[a-z]*$/.test(key)) return key;
  return convertToSimplified(key.normalize('NFKD').toLowerCase()).replace(/[^\p{L}\p{N}@]/gu, '');
}

/** The normalised keys that hold each field, in order of preference. */
export const fieldKeys = {
  id: ['id', 'venueid', '编号'],
  osmId: ['osmid', '@id', 'osmwayid', 'fullid'],
  osmType: ['osmtype', '@type'],
  name: [
    'name',
    'venuename',
    'placename',
    'venue',
    'title',
    '名称',
    '店名',
    '名字',
    '地点名称',
    '店铺名称',
    '商户名称',
  ],
  nameEn: ['nameen', 'englishname', 'nameenglish', '英文名', '英文名称'],
  nameZh: [
    'namezhhans',
    'namezhcn',
    'namezh',
    'namecn',
    'chinesename',
    'namechinese',
    '中文名',
    '中文名称',
    'namezhhant',
  ],
  nameLocal: ['namelocal', 'localname', '当地名称', '本地名称'],
  lat: ['lat', 'latitude', '@lat', '纬度', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', '@lon', '经度', 'x'],
  category: ['category', '类别', '分类', 'amenity', 'tourism', 'leisure', 'shop', 'fclass', 'type', '类型'],
  cuisines: ['cuisines', 'cuisine', '菜系'],
  priceLevel: ['pricelevel', '价位', '价格等级'],
  address: ['address', 'addrfull', '地址', '详细地址'],
  addressEn: ['addressen', 'addrfullen', 'englishaddress', '英文地址'],
  addressLocal: ['addresslocal', 'addresszh', 'addrfullzh', 'localaddress', '中文地址', '当地地址'],
  phone: ['phone', 'contactphone', 'telephone', 'tel', 'phonenumber', '电话', '联系电话'],
  hours: ['hours', 'openinghours', '营业时间'],
};

export type Field = keyof typeof fieldKeys;

export function getField({ values }: SourceRecord, field: Field): string | undefined {
  return values.get(fieldKeys[field].find((key) => values.has(key)) ?? '');
}
