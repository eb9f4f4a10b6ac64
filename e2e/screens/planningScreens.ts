import type { ScreenState } from './screenState';

export const PLANNING_SCREENS: ScreenState[] = [];
