export const PICTURE_SIZE = { width: 1080, height: 720 };
