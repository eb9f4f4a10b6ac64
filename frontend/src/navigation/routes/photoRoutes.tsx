export const photoRoutes = <></>;
