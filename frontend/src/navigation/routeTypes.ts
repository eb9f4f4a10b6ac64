import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BoxRouteParams } from './routes/boxRouteTypes';
import type { ImportRouteParams } from './routes/importRouteTypes';
import type { PhotoRouteParams } from './routes/photoRouteTypes';
import type { PlanningRouteParams } from './routes/planningRouteTypes';
import type { ProRouteParams } from './routes/proRouteTypes';
import type { SyncRouteParams } from './routes/syncRouteTypes';
import type { WiringRouteParams } from './routes/wiringRouteTypes';

export type MainTabParams = {
  Builds: undefined;
  Search: undefined;
  Reminders: undefined;
  Settings: undefined;
};

export type ProjectTabParams = {
  Parts: undefined;
  Photos: undefined;
  Wiring: undefined;
  Clearance: undefined;
  Boxes: undefined;
  Board: undefined;
};

export type RootStackParams = {
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  ProjectHome: { projectId: string; screen?: keyof ProjectTabParams };
  ProjectForm: { projectId?: string };
  Categories: { projectId: string };
  Statistics: { projectId: string };
  BuildHistory: { projectId: string };
  PartDetail: { partId: string };
  /** Edits `partId`, copies `duplicatedPartId`, or starts a new part with the given references. */
  PartForm: {
    projectId: string;
    partId?: string;
    duplicatedPartId?: string;
    categoryId?: string;
    donorId?: string;
    boxId?: string;
  };
  ModificationForm: { partId: string; modificationId?: string };
  Donors: { projectId: string };
  DonorDetail: { donorId: string };
  DonorForm: { projectId: string; donorId?: string };
  Trash: undefined;
} & PhotoRouteParams &
  ProRouteParams &
  BoxRouteParams &
  WiringRouteParams &
  PlanningRouteParams &
  ImportRouteParams &
  SyncRouteParams;

export type ScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Route>;

export interface ProjectTabProps {
  projectId: string;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootStackParams {}
  }
}
