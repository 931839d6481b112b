import type { VenueAddress, VenueMarker } from '@expat/contract/maps';

const chineseSpeakingRegions = ['CN', 'HK', 'MO', 'TW'];

const driverRequests: Record<string, string> = {
  CN: '师傅，请带我去这里',
  HK: '唔該，我想去呢度',
  MO: '唔該，我想去呢度',
  TW: '麻煩載我到這裡',
  JP: 'ここまでお願いします',
  KR: '여기로 가 주세요',
  TH: 'กรุณาพาไปที่นี่',
  VN: 'Vui lòng đưa tôi đến đây',
};

const formatNearInChinese = (name: string): string => `${name}附近`;

const nearFormatters: Record<string, (name: string) => string> = {
  CN: formatNearInChinese,
  HK: formatNearInChinese,
  MO: formatNearInChinese,
  TW: formatNearInChinese,
  JP: (name) => `${name}の近く`,
  KR: (name) => `${name} 근처`,
  TH: (name) => `ใกล้ ${name}`,
  VN: (name) => `Gần ${name}`,
};

/** "Near `landmarkName`" in the language of `regionCode`. */
export function formatNearLandmark(landmarkName: string, regionCode: string): string {
  return nearFormatters[regionCode]?.(landmarkName) ?? `Near ${landmarkName}`;
}

/** "Please take me here" in the language of the venue's region. */
export function getDriverRequest({ regionCode }: VenueAddress): string {
  return driverRequests[regionCode] ?? 'Please take me here';
}

/** The name that a driver in the venue's region is most likely to read. */
export function getLocalName({
  regionCode,
  nameEn,
  nameZh,
  nameLocal,
}: VenueMarker & { regionCode: string }): string {
  const names = chineseSpeakingRegions.includes(regionCode)
    ? [nameZh, nameLocal, nameEn]
    : [nameLocal, nameEn, nameZh];
  return names.find(Boolean) ?? '';
}
