import { type Language, languageLabels } from '@expat/contract/labels/languages';
import { hasRegionLabel, type RegionCode, regionNames } from '@expat/contract/labels/regions';
import { useFormat, useLocale } from '../../i18n';
import { useStrings } from './strings';

interface ProfileLabels {
  formatRegions: (codes: RegionCode[]) => string;
  formatLanguages: (ids: Language[]) => string;
}

export function useProfileLabels(): ProfileLabels {
  const t = useStrings();
  const locale = useLocale();
  const format = useFormat();

  function formatRegion(code: RegionCode): string {
    const name = regionNames[code][locale];
    return hasRegionLabel(code) ? t('labelledRegion', { name }) : name;
  }

  return {
    formatRegions: (codes) => format.list(codes.map(formatRegion)),
    formatLanguages: (ids) => format.list(ids.map((id) => languageLabels[id][locale])),
  };
}
