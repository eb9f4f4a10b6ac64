export type ImportRouteParams = {
  ImportParts: { projectId: string };
};
