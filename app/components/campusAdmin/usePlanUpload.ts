import { useState } from 'react';

import { useUploadPlanImageMutation } from '@/api/campusPlan';
import { getErrorMessage } from '@/api/errorMessages';
import { useToast } from '@/components/feedback/useToast';
import { useDeviceServices } from '@/device';

import { CAMPUS_ERROR_MESSAGES } from './errorMessages';

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export interface PlanUpload {
  isPending: boolean;
  errorMessage: string | null;
  chooseImage: () => Promise<void>;
}

export function usePlanUpload(): PlanUpload {
  const { files } = useDeviceServices();
  const showToast = useToast();
  const mutation = useUploadPlanImageMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseImage(): Promise<void> {
    setErrorMessage(null);
    try {
      const file = await files.pickImage();
      if (!file) return;
      if (file.sizeBytes > MAX_IMAGE_BYTES)
        return setErrorMessage(CAMPUS_ERROR_MESSAGES.file_too_large);
      await mutation.mutateAsync(file);
      showToast('Image uploaded');
    } catch (error) {
      setErrorMessage(getErrorMessage(error, CAMPUS_ERROR_MESSAGES));
    }
  }

  return { isPending: mutation.isPending, errorMessage, chooseImage };
}
