import { useNavigation } from '@react-navigation/native';

type TabDestination = NonNullable<ReactNavigation.RootParamList['Tabs']>;

/** Returns a function that closes the stacked screens and shows a tab: `openTab({ screen: 'Map' })`. */
export function useOpenTab(): (destination: TabDestination) => void {
  const navigation = useNavigation();
  return (destination) => navigation.navigate('Tabs', destination, { pop: true });
}
