export type SyncRouteParams = {
  Sync: undefined;
};
