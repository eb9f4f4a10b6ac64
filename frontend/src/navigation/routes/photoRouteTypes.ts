export type PhotoRouteParams = {
  FolderGroup: { projectId: string; groupId: string };
  PhotoFolder: { projectId: string; folderId: string };
  /** Swiping moves through `folderId`, or without one through the project's timeline. */
  PhotoViewer: { photoId: string; folderId?: string | null };
  /** `photoId` is chosen from the start. */
  ComparePicker: { projectId: string; photoId?: string };
  /** Two ids, in any order. */
  Compare: { photoIds: string[] };
};
