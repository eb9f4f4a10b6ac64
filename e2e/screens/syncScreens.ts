import type { ScreenState } from './screenState';

export const SYNC_SCREENS: ScreenState[] = [];
