export type ImportRouteParams = {
  ImportParts: { projectId: string };
  Restore: undefined;
};
