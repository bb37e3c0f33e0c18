export type ProfileParamList = {};

export const profileScreens = null;
