import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { EventSummary } from '@/api/events';
import { useIsOnline } from '@/api/online';
import { IconButton } from '@/components/buttons/IconButton';
import { EventThumbnail } from '@/components/event/EventThumbnail';
import { useEdgeToEdgeTopInset } from '@/components/layout/Screen';
import { useRefreshControl } from '@/components/layout/useRefreshControl';
import { useTheme } from '@/theme/ThemeProvider';

const COVER_HEIGHT = 172;
/** The offset at which the panel reaches the back button. */
const COLLAPSE_OFFSET = 88;

interface CoverLayoutProps {
  event: EventSummary;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A panel over the event's cover. Scrolling turns the back button's area into a solid bar. */
export function CoverLayout({ event, onRefresh, children }: CoverLayoutProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const topInset = useEdgeToEdgeTopInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View className="flex-1">
      {isFocused && isOnline && !isCollapsed && <StatusBar style="light" />}
      <View
        pointerEvents="box-none"
        className={`absolute inset-x-0 top-0 z-10 items-start border-outline px-page pb-2 ${isCollapsed ? 'border-b bg-background' : ''}`}
        style={{ paddingTop: topInset + 8 }}
      >
        <IconButton
          icon={ArrowLeftIcon}
          label="Back"
          variant={isCollapsed ? 'outlined' : 'overlay'}
          onPress={navigation.goBack}
        />
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
      >
        <EventThumbnail event={event} size="banner" minHeight={topInset + COVER_HEIGHT} />
        {/* Keeps the light status bar and the back button readable on a bright photo. */}
        {event.coverImageId !== null && (
          <LinearGradient
            colors={[colors.scrim, 'transparent']}
            style={[StyleSheet.absoluteFill, { height: topInset + COLLAPSE_OFFSET }]}
          />
        )}
        <View className="-mt-6 gap-4 rounded-t-sheet bg-background px-page pb-6 pt-5">
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
