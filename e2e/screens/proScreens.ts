import type { ScreenState } from './screenState';

export const PRO_SCREENS: ScreenState[] = [];
