import type { StaticScreenProps } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';

import { isStaff, useCurrentUser } from '@/api/currentUser';
import { Button } from '@/components/buttons/Button';
import { useOpenTab } from '@/components/navigation/useOpenTab';
import { Text } from '@/components/text/Text';
import type { Area, SignedOutArea } from '@/navigation/Area';
import { Stack } from '@/navigation/Stack';

function SignInScreen() {
  return <Text>Signed out</Text>;
}

function GreetingScreen() {
  return <Text>Hello, {useCurrentUser().name}</Text>;
}

function MapScreen({ route }: StaticScreenProps<{ venueId?: string } | undefined>) {
  return <Text>Venue {route.params?.venueId}</Text>;
}

function DetailScreen({ route }: StaticScreenProps<{ eventId: string }>) {
  const openTab = useOpenTab();
  return (
    <>
      <Text>Event {route.params.eventId}</Text>
      <Button
        label="Show on map"
        onPress={() => openTab({ screen: 'Map', params: { venueId: 'venue-1' } })}
      />
    </>
  );
}

export const authArea: SignedOutArea<object> = {
  renderScreens: () => <Stack.Screen name="SignIn" component={SignInScreen} />,
};

export const SIGNED_IN_AREAS: Area<{ EventDetail: unknown }>[] = [
  {
    tab: {
      name: 'Events',
      path: 'events',
      label: 'Events',
      icon: BellIcon,
      component: GreetingScreen,
    },
    renderScreens: () => <Stack.Screen name="EventDetail" component={DetailScreen} />,
    paths: { EventDetail: 'events/:eventId' },
  },
  { tab: { name: 'Map', path: 'map', label: 'Map', icon: BellIcon, component: MapScreen } },
  {
    tab: {
      name: 'Organize',
      path: 'organize',
      label: 'Organize',
      icon: BellIcon,
      component: GreetingScreen,
      isVisible: isStaff,
    },
  },
];
