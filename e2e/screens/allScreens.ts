import { CORE_SCREENS } from './coreScreens';

export const ALL_SCREENS = [...CORE_SCREENS];
