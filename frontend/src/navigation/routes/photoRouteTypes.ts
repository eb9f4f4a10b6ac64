export type PhotoRouteParams = {
  PhotoFolder: { projectId: string; folderId: string };
  /** Swiping moves through `folderId`, or without one through the project's timeline. */
  PhotoViewer: { photoId: string; folderId?: string | null };
};
