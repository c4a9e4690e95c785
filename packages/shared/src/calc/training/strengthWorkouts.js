export const STRENGTH_WARM_UP_S = 300;
