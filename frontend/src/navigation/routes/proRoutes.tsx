export const proRoutes = <></>;
