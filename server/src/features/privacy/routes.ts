import { privacy } from '@expat/contract/privacy';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { deleteAccount, selectDeletionPreview } from './deletion.ts';
import { exportData } from './export.ts';

export const privacyFeature: Feature = {
  routes: [
    action(privacy.exportData, exportData),
    read(privacy.previewDeletion, selectDeletionPreview),
    action(privacy.deleteAccount, deleteAccount),
  ],
};
