import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TAB_BAR_HEIGHT} from '../../theme/layout';

const MIN_BOTTOM_PADDING = 16;
/** Android's inset is its navigation bar, with no margin around it. */
const INSET_GAP = Platform.OS === 'android' ? 8 : 0;

/** The distance from the screen's bottom edge that clears the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_GAP, MIN_BOTTOM_PADDING);
}

/** The list padding that clears the floating tab bar. */
export function useTabBarPadding(): number {
  return useBottomPadding() + TAB_BAR_HEIGHT + MIN_BOTTOM_PADDING;
}
