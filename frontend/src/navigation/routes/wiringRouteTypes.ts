export type WiringRouteParams = {
  Diagram: { diagramId: string; focusedRecordId?: string };
};
