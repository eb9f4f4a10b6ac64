export type BoxRouteParams = {
  BoxDetail: { boxId: string };
  /** Starts with `boxId` selected, or with every box. */
  BoxLabels: { projectId: string; boxId?: string };
  BoxScan: { projectId: string };
  Export: { projectId: string };
  ReportPreview: { path: string; missingPhotoCount: number };
};
