export type BoxRouteParams = {
  BoxDetail: { boxId: string };
  Export: { projectId: string };
};
