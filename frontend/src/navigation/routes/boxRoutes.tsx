export const boxRoutes = <></>;
