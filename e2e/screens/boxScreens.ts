import type { ScreenState } from './screenState';

export const BOX_SCREENS: ScreenState[] = [];
