import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCommonStrings } from '../../i18n';
import { ListRow, usePalette } from '../../ui';
import { useExportData } from './use-export-data';

export function ExportDataRow({ title }: { title: string }): ReactNode {
  const common = useCommonStrings();
  const { muted } = usePalette();
  const { exportData, isExporting } = useExportData();
  return (
    <ListRow
      icon={Download}
      title={title}
      trailing={isExporting && <ActivityIndicator accessibilityLabel={common('loading')} color={muted} />}
      onPress={isExporting ? undefined : exportData}
    />
  );
}
