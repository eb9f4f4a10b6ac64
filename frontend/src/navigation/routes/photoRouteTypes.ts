export type PhotoRouteParams = {
  PhotoFolder: { projectId: string; folderId: string };
  PhotoViewer: { photoId: string };
};
