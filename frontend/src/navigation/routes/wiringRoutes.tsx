export const wiringRoutes = <></>;
