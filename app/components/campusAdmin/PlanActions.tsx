import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { useDeleteCampusPlanMutation, type PlanImage } from '@/api/campusPlan';
import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { useConfirm } from '@/components/feedback/useConfirm';
import { useToast } from '@/components/feedback/useToast';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';

import { usePlanUpload } from './usePlanUpload';

export function PlanActions({ image }: { image: PlanImage }): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const upload = usePlanUpload();
  const deleteMutation = useDeleteCampusPlanMutation();
  const isBusy = upload.isPending || deleteMutation.isPending;

  async function removePlan(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove the campus plan?',
      message: 'Your venues stay on the map.',
      confirmLabel: 'Remove plan',
      cancelLabel: 'Keep plan',
      isDestructive: true,
    });
    if (isConfirmed)
      deleteMutation.mutate(undefined, {
        onError: (error) => showToast(getErrorMessage(error), 'danger'),
      });
  }

  return (
    <>
      {upload.errorMessage && <Notice tone="danger" message={upload.errorMessage} />}
      <ListGroup title="Image" className="mt-2">
        <ListRow
          icon={ImageIcon}
          title="Replace image"
          subtitle={`${image.width} × ${image.height} pixels. The corners are kept.`}
          trailing={upload.isPending ? <Spinner label="Uploading" /> : undefined}
          isDisabled={isBusy}
          onPress={upload.chooseImage}
        />
        <ListRow
          icon={TrashIcon}
          title="Remove from the map"
          isDestructive
          hasChevron={false}
          isDisabled={isBusy}
          onPress={removePlan}
        />
      </ListGroup>
    </>
  );
}
