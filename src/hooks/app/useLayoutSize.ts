import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** The measured size of the view that gets onLayout; undefined until layout. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A covered screen can report a zero size; keep the last real one.
    if (width > 0) {
      setSize({width, height});
    }
  }, []);
  return {size, onLayout};
}
