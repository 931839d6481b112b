import type { Bilingual } from '@expat/contract/core/fields';
import type { ComponentType } from 'react';
import type { AnyDraftKind } from '../data/outbox/draft';
import type { ScreenDefinition, TabName } from './routes';

/** What a feature adds to the app. */
export interface AppFeature {
  screens?: ScreenDefinition[];
  tab?: { name: TabName; Screen: ComponentType };
  /** Drawn on a tab's icon, usually as a `CountBadge`. */
  tabBadges?: Partial<Record<TabName, ComponentType>>;
  /** Drawn just above the tab bar. */
  AboveTabs?: ComponentType;
  /** Mounted for as long as a member is signed in: socket listeners, and sheets that open over any screen. */
  Companion?: ComponentType;
  draftKinds?: AnyDraftKind[];
  errors?: Record<string, Bilingual>;
}
