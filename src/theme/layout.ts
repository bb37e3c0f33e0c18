export const GUTTER = 20;
export const TAB_BAR_HEIGHT = 64;
export const MOTION_DURATION_MS = 250;

export const floatingShadow = {boxShadow: '0 8px 24px rgba(21, 23, 28, 0.14)'};

/** For a list that fills the screen, so that its empty state is centred. */
export function getListContentStyle(paddingBottom: number) {
  return {flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom};
}
