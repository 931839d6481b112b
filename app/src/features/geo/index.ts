export { formatCityName } from './city-name';
export { CityPickerField } from './CityPickerField';
export { CityPickerSheet } from './CityPickerSheet';
export { geoFeature } from './feature';
export { useCity } from './use-city';
export { useDevicePosition } from './use-device-position';
export { useAreaText } from './use-area-text';
