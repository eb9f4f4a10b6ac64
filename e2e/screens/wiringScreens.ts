import type { ScreenState } from './screenState';

export const WIRING_SCREENS: ScreenState[] = [];
