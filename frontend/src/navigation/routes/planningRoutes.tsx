export const planningRoutes = <></>;
