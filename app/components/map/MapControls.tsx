import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Spinner } from '@/components/feedback/Spinner';
import { ELEVATION } from '@/theme/elevation';

import type { UserPosition } from './useUserPosition';

interface MapControlsProps {
  user: UserPosition;
  onShowCampus: () => void;
  onLocate: () => void;
}

export function MapControls({ user, onShowCampus, onLocate }: MapControlsProps): ReactElement {
  return (
    <View className="m-page self-end rounded-control bg-surface" style={ELEVATION.featured}>
      <IconButton
        icon={CornersOutIcon}
        label="Show whole campus"
        shape="square"
        onPress={onShowCampus}
      />
      {user.isLocating ? (
        <View className="h-11 w-11 items-center justify-center">
          <Spinner label="Finding your location" />
        </View>
      ) : (
        <IconButton
          icon={NavigationArrowIcon}
          label="Show my location"
          shape="square"
          tone={user.position ? 'primary' : 'default'}
          isFilled={user.position !== null}
          onPress={onLocate}
        />
      )}
    </View>
  );
}
