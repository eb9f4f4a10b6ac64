import { BOX_SCREENS } from './boxScreens';
import { CORE_SCREENS } from './coreScreens';
import { EXPORT_SCREENS } from './exportScreens';
import { IMPORT_SCREENS } from './importScreens';
import { PHOTO_SCREENS } from './photoScreens';
import { PLANNING_SCREENS } from './planningScreens';
import { PRO_SCREENS } from './proScreens';
import { SYNC_SCREENS } from './syncScreens';
import { WIRING_SCREENS } from './wiringScreens';

export const ALL_SCREENS = [
  ...CORE_SCREENS,
  ...PHOTO_SCREENS,
  ...PRO_SCREENS,
  ...BOX_SCREENS,
  ...EXPORT_SCREENS,
  ...WIRING_SCREENS,
  ...PLANNING_SCREENS,
  ...IMPORT_SCREENS,
  ...SYNC_SCREENS,
];
