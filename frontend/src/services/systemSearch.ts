import type { ProjectLink } from '../domain/widgetContent';

export interface SystemSearchItem extends ProjectLink {
  isActive: boolean;
}

/** Spotlight on iOS, which lists every project, and the launcher shortcut to the active one on Android. */
export interface SystemSearch {
  replaceItems: (items: SystemSearchItem[]) => Promise<void>;
}
