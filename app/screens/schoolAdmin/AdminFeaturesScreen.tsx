import { useNavigation } from '@react-navigation/native';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactElement } from 'react';

import { hasFeature, useCurrentUser, type SchoolFeature } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import { useSetFeatureMutation } from '@/api/schoolFeatures';
import { useToast } from '@/components/feedback/useToast';
import type { IconComponent } from '@/components/icons/Icon';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { ListGroup } from '@/components/layout/ListGroup';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/text/Text';

interface FeatureSwitchProps {
  feature: SchoolFeature;
  title: string;
  subtitle: string;
  icon: IconComponent;
}

function FeatureSwitch({ feature, ...rowProps }: FeatureSwitchProps): ReactElement {
  const user = useCurrentUser();
  const showToast = useToast();
  const { isPending, variables: isPendingEnabled, mutate } = useSetFeatureMutation(feature);
  return (
    <SwitchRow
      {...rowProps}
      isChecked={isPending ? isPendingEnabled : hasFeature(user, feature)}
      onChange={(isEnabled) =>
        mutate(isEnabled, { onError: (error) => showToast(getErrorMessage(error), 'danger') })
      }
    />
  );
}

export function AdminFeaturesScreen(): ReactElement {
  const navigation = useNavigation();
  const { school } = useCurrentUser();
  return (
    <Screen>
      <StackHeader title="Features" onBack={navigation.goBack} />
      <ScrollContent className="gap-4 px-page pt-2">
        <Text tone="secondary">
          Choose what everyone at {school.name} can use. Changes apply straight away.
        </Text>
        <ListGroup footnote="Turning a feature off deletes nothing. Announcements always stay on.">
          <FeatureSwitch
            feature="chat"
            icon={ChatCircleIcon}
            title="Chat"
            subtitle="Questions about each event"
          />
          <FeatureSwitch
            feature="certificates"
            icon={CertificateIcon}
            title="Certificates"
            subtitle="PDFs for taking part in an event"
          />
          <FeatureSwitch
            feature="map"
            icon={MapTrifoldIcon}
            title="Campus map"
            subtitle="Room search and directions"
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
