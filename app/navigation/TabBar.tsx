import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/icons/Icon';
import { ICON_SIZES } from '@/theme/sizing';

import type { TabAppearance } from './Area';
import { TabButton } from './TabButton';

const SCROLL_EVENT_INTERVAL_MS = 50;
const OVERFLOW_TOLERANCE_POINTS = 4;

interface TabBarProps extends BottomTabBarProps {
  tabs: (TabAppearance & { name: string })[];
}

function OverflowIndicator({ side }: { side: 'left' | 'right' }): ReactElement {
  return (
    <View
      testID={`tab-bar-overflow-${side}`}
      className={`pointer-events-none absolute inset-y-0 justify-center bg-surface ${side === 'left' ? 'left-0' : 'right-0'}`}
    >
      <Icon
        icon={side === 'left' ? CaretLeftIcon : CaretRightIcon}
        size={ICON_SIZES.small}
        tone="tertiary"
        weight="bold"
      />
    </View>
  );
}

/** Shares the width between the tabs, and scrolls when their whole labels do not fit. */
export function TabBar({ state, navigation, insets, tabs }: TabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  const maxScrollOffset = Math.max(contentWidth - viewportWidth, 0);
  // Scrolling in proportion to the index keeps the selected tab and its neighbours in view.
  const selectedScrollOffset = (maxScrollOffset * state.index) / Math.max(tabs.length - 1, 1);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: selectedScrollOffset, animated: !isMotionReduced });
  }, [selectedScrollOffset, isMotionReduced]);

  function selectTab(routeKey: string, routeName: string): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View
      className="border-t border-outline bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View>
        <ScrollView
          ref={scrollViewRef}
          testID="tab-bar"
          role="tablist"
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow"
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={(width) => setContentWidth(width)}
          onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.x)}
        >
          {state.routes.map((route, index) => {
            const tab = tabs.find(({ name }) => name === route.name);
            return (
              tab && (
                <TabButton
                  key={route.key}
                  tab={tab}
                  isSelected={index === state.index}
                  onPress={() => selectTab(route.key, route.name)}
                />
              )
            );
          })}
        </ScrollView>
        {scrollOffset > OVERFLOW_TOLERANCE_POINTS && <OverflowIndicator side="left" />}
        {maxScrollOffset - scrollOffset > OVERFLOW_TOLERANCE_POINTS && (
          <OverflowIndicator side="right" />
        )}
      </View>
    </View>
  );
}
