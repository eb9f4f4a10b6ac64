export type ProServices = object;
