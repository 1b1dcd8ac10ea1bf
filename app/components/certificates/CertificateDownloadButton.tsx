import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import { useShareFileMutation } from '@/api/files';
import { Button, type ButtonProps } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';

function describeDownloadError(error: Error | null): string {
  // A download reports only its status, and `unprintable_name` is the route's only 409.
  return error instanceof ApiError && error.status === 409
    ? 'Your name has characters that can’t be printed. Please tell your school.'
    : getErrorMessage(error);
}

interface CertificateDownloadButtonProps extends Pick<
  ButtonProps,
  'size' | 'variant' | 'className'
> {
  certificateId: string;
  /** Names the file, and tells screen readers which certificate this is. */
  eventTitle: string;
}

export function CertificateDownloadButton({
  certificateId,
  eventTitle,
  size = 'small',
  variant = 'primary',
  className = '',
}: CertificateDownloadButtonProps): ReactElement | null {
  const user = useCurrentUser();
  const download = useShareFileMutation();
  if (!hasFeature(user, 'certificates')) return null;

  const path = `/certificates/${certificateId}/file`;
  // A list recycles this component for other rows, together with the mutation's state.
  const status = download.variables?.path === path ? download.status : 'idle';
  const hasFailed = status === 'error';
  const label = hasFailed ? 'Try again' : 'Download certificate';
  const fileName = `${eventTitle} certificate.pdf`;
  return (
    <View className={`max-w-full gap-1 ${hasFailed ? 'w-full' : ''} ${className}`}>
      {hasFailed && (
        <Notice
          tone="danger"
          title="Couldn’t download the certificate"
          message={describeDownloadError(download.error)}
        />
      )}
      <Button
        label={label}
        accessibilityLabel={`${label}: ${eventTitle}`}
        icon={hasFailed ? ArrowClockwiseIcon : DownloadSimpleIcon}
        size={size}
        variant={variant}
        isLoading={status === 'pending'}
        onPress={() => download.mutate({ path, fileName, mimeType: 'application/pdf' })}
      />
    </View>
  );
}
