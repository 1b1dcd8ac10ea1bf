import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index?: number;
}

/**
 * FlashList's `CellRendererComponent`. A layout event is asynchronous, and FlashList 2.0 throws
 * "not enough layouts" for one whose index has left `data` since. This gives the event to the
 * cell's current handler, and drops it after an unmount.
 */
export function ListCell({ onLayout, index: _index, ...props }: ListCellProps): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
