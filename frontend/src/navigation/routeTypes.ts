import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReminderFormSource } from '../db/reminders';
import type { TaskPriority } from '../domain/tasks';
import type { ProReason } from '../domain/tierLimits';
import type { Rect } from '../domain/wiring/geometry';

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

  FolderGroup: { projectId: string; groupId: string };
  PhotoFolder: { projectId: string; folderId: string };
  /** Swiping moves through `folderId`, or without one through the project's timeline. */
  PhotoViewer: { photoId: string; folderId?: string | null };
  /** `photoId` is chosen from the start. */
  ComparePicker: { projectId: string; photoId?: string };
  /** Two ids, in any order. */
  Compare: { photoIds: string[] };

  Diagram: { diagramId: string; focusedRecordId?: string };
  Connections: { diagramId: string };
  /** Edits `componentId`, or adds a component in `visibleRect`, optionally as a copy of `duplicatedId`. */
  ComponentForm: { diagramId: string } & ({ componentId: string } | { visibleRect: Rect; duplicatedId?: string });
  /** Edits `noteId`, or adds a note in `visibleRect`. */
  CanvasNoteForm: { diagramId: string } & ({ noteId: string } | { visibleRect: Rect });
  WireForm: { diagramId: string; wireId?: string };

  ClearanceForm: { projectId: string; checkId?: string };
  /** Edits `taskId`, or starts a new task in the column `priority`. */
  TaskForm: { projectId: string; taskId?: string; priority?: TaskPriority };
  ReminderForm: ReminderFormSource;

  BoxDetail: { boxId: string };
  /** Starts with `boxId` selected, or with every box. */
  BoxLabels: { projectId: string; boxId?: string };
  BoxScan: { projectId: string };
  Export: { projectId: string };
  ReportPreview: { path: string; missingPhotoCount: number };

  ImportParts: { projectId: string };
  Restore: undefined;

  Pro: { reason?: ProReason };

  Sync: undefined;
  AddDevice: undefined;
  JoinSync: { scannedToken?: string } | undefined;
  PairingScan: undefined;
  RejectedRecords: undefined;
};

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
