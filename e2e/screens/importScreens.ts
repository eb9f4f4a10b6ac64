import type { ScreenState } from './screenState';

export const IMPORT_SCREENS: ScreenState[] = [];
