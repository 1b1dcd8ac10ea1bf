import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { useDeviceServices } from '@/device';
import { useIsLargeText } from '@/theme/fontScale';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { ScannerHeader } from './ScannerHeader';
import { ScannerHint } from './ScannerHint';
import { ScannerStatus } from './ScannerStatus';
import { ScanResultCard } from './ScanResultCard';
import type { Attendance } from './useAttendance';
import type { Scanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

interface CameraScannerProps {
  attendance: Attendance;
  scanner: Scanner;
  isCameraPermitted: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onCameraError: () => void;
  onOpenLookup: () => void;
}

export function CameraScanner({
  attendance,
  scanner,
  isCameraPermitted,
  isTorchOn,
  onToggleTorch,
  onCameraError,
  onOpenLookup,
}: CameraScannerProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { CameraView } = useDeviceServices();
  const { result } = scanner;
  const event = attendance.rosterQuery.data?.event;

  return (
    <ThemeProvider scheme="dark">
      <View className="flex-1 bg-background">
        {isFocused && <StatusBar style="light" />}
        {isFocused && isCameraPermitted && attendance.isQueueLoaded && (
          <CameraView
            isTorchOn={isTorchOn}
            onCodeScanned={scanner.scanCode}
            onError={onCameraError}
          />
        )}
        <View className="bg-background" style={{ paddingTop: insets.top }}>
          <ScannerHeader
            eventId={attendance.eventId}
            isTorchOn={isTorchOn}
            onToggleTorch={onToggleTorch}
          />
          <ScannerStatus attendance={attendance} />
        </View>
        <Viewfinder />
        <ScrollView
          className="grow-0"
          contentContainerClassName={`justify-end px-page pb-4 ${isLargeText ? '' : 'min-h-40'}`}
        >
          {result ? (
            <ScanResultCard key={result.id} result={result} event={event} />
          ) : (
            <ScannerHint event={event} />
          )}
        </ScrollView>
        <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row gap-3 px-page py-3">
            <Button
              label={isLargeText ? 'Find' : 'Find by name'}
              accessibilityLabel="Find by name"
              icon={isLargeText ? undefined : MagnifyingGlassIcon}
              variant="overlay"
              className="flex-1"
              onPress={onOpenLookup}
            />
            <Button
              label="Undo"
              icon={isLargeText ? undefined : ArrowCounterClockwiseIcon}
              variant="overlay"
              className="min-w-28"
              isDisabled={result?.kind !== 'checked_in'}
              onPress={scanner.undoCheckin}
            />
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}
