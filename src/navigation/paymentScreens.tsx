export type PaymentParamList = {};

export const paymentScreens = null;
