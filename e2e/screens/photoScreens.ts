import type { ScreenState } from './screenState';

export const PHOTO_SCREENS: ScreenState[] = [];
