import { type NavigatorScreenParams, useNavigation as useUntypedNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'Discover' | 'People' | 'Events' | 'Feed' | 'Chats';

/** Each feature adds its screens here by declaration merging, so any can open another's without importing it. */
export interface Routes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };
export type Navigation = NativeStackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteParams, Name>;

export interface ScreenDefinition {
  name: keyof Routes;
  component: ComponentType<never>;
  path: string | undefined;
}

/** `path` is the screen's deep link, after `expatsocial://`. Its parameters arrive as text. */
export function screen<Name extends keyof Routes>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  path?: string,
): ScreenDefinition {
  return { name, component: component as ComponentType<never>, path };
}

export function useNavigation(): Navigation {
  return useUntypedNavigation<Navigation>();
}
