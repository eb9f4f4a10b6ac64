export type SyncRouteParams = {
  Sync: undefined;
  AddDevice: undefined;
  JoinSync: { scannedToken?: string } | undefined;
  PairingScan: undefined;
  RejectedRecords: undefined;
};
