export type PlanningRouteParams = {
  ClearanceForm: { projectId: string; checkId?: string };
  TaskForm: { projectId: string; taskId?: string };
  ReminderForm: { reminderId?: string };
};
