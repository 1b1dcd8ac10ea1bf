import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { useState, type ReactElement } from 'react';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { Button, type ButtonProps } from '@/components/buttons/Button';
import { Sheet } from '@/components/layout/Sheet';

import { IssueCertificatesForm } from './IssueCertificatesForm';

interface IssueCertificatesButtonProps extends Pick<ButtonProps, 'size' | 'variant' | 'className'> {
  eventId: string;
}

export function IssueCertificatesButton({
  eventId,
  ...buttonProps
}: IssueCertificatesButtonProps): ReactElement | null {
  const user = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasFeature(user, 'certificates')) return null;

  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button
        label="Issue certificates"
        icon={CertificateIcon}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title="Certificates">
        <IssueCertificatesForm eventId={eventId} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
