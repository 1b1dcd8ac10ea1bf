import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactElement } from 'react';

import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { useIsUploadingCover, usePickCoverMutation } from '@/api/eventEditing';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Field } from '@/components/inputs/Field';

import { CoverPreview } from './CoverPreview';
import type { StepProps } from './StepProps';

const UPLOAD_ERROR_MESSAGES = {
  offline: 'Connect to add a photo.',
  payload_too_large: 'This photo is larger than 10 MB. Choose a smaller one.',
};

function getUploadErrorMessage(error: Error): string {
  // The server words a refused file for the user.
  const fileMessage = error instanceof ApiError ? error.fields.file : undefined;
  return fileMessage ?? getErrorMessage(error, UPLOAD_ERROR_MESSAGES);
}

export function CoverField({ eventId, form, onChange }: StepProps): ReactElement {
  const { mutate: pickCover, error } = usePickCoverMutation((coverImageId) =>
    onChange({ coverImageId }),
  );
  const isUploading = useIsUploadingCover();
  const hasPhoto = form.coverImageId !== null;
  return (
    <Field
      label="Cover photo"
      hint="Optional. Everyone in the audience sees it. Its location data is removed."
      error={error ? getUploadErrorMessage(error) : undefined}
    >
      <CoverPreview eventId={eventId} form={form} />
      <ButtonRow className="mt-1.5">
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon={ImageIcon}
          variant="tinted"
          size="medium"
          isLoading={isUploading}
          onPress={pickCover}
        />
        {hasPhoto && (
          <Button
            label="Remove photo"
            variant="secondary"
            size="medium"
            isDisabled={isUploading}
            onPress={() => onChange({ coverImageId: null })}
          />
        )}
      </ButtonRow>
    </Field>
  );
}
