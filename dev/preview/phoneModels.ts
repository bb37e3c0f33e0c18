export const PHONE_MODELS = {
  small: {width: 320, height: 568, topInset: 20, bottomInset: 0},
  standard: {width: 390, height: 844, topInset: 47, bottomInset: 34},
  large: {width: 430, height: 932, topInset: 59, bottomInset: 34},
};

export type PhoneModelName = keyof typeof PHONE_MODELS;
export type PhoneModel = (typeof PHONE_MODELS)[PhoneModelName];

/** Returns a model that fills a window, with the insets of the nearest real phone. */
export function getModelForWindow(width: number, height: number): PhoneModel {
  const {small, standard, large} = PHONE_MODELS;
  const nearestModel =
    [large, standard].find(model => height >= model.height - 60) ?? small;
  return {...nearestModel, width, height};
}
