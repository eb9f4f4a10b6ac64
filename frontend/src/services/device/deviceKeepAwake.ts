import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keepAwake';

const LOCK_TAG = 'garageMode';

/** On Android, both calls reject when the app has no activity. */
function logFailure(error: unknown): void {
  console.warn(`Keep-awake request with tag ${LOCK_TAG} failed`, error);
}

export const deviceKeepAwake: KeepAwake = {
  activate: () => void activateKeepAwakeAsync(LOCK_TAG).catch(logFailure),
  deactivate: () => void deactivateKeepAwake(LOCK_TAG).catch(logFailure),
};
