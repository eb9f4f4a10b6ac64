import type { ScreenState } from './screenState';

export const EXPORT_SCREENS: ScreenState[] = [];
