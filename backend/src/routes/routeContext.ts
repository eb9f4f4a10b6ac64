import type { ServerLimits } from '../config';
import type { MediaStore } from '../storage/mediaStore';
import type { SpaceStore } from '../storage/spaceStore';

export interface RouteContext {
  spaceStore: SpaceStore;
  mediaStore: MediaStore;
  limits: ServerLimits;
}
