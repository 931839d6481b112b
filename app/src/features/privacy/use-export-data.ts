import { privacy } from '@expat/contract/privacy';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data';
import { useErrorText } from '../../i18n';
import { useDevice } from '../../ports/device';
import { toast } from '../../ui';

/** Downloads the member's data and passes it to the share sheet as a JSON file. */
export function useExportData(): { exportData: () => void; isExporting: boolean } {
  const { api } = useServices();
  const { otherApps, serverUrl } = useDevice();
  const errorText = useErrorText();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const data = await api.call(privacy.exportData, {});
      await otherApps.shareFile({
        name: 'expat-social-data.json',
        mimeType: 'application/json',
        text: JSON.stringify({ mediaBaseUrl: serverUrl, ...data }, null, 2),
      });
    },
    onError: (error) => toast.error(errorText(error)),
  });
  return { exportData: mutate, isExporting: isPending };
}
