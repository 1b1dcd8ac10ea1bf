import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errorMessages';
import { useShareFileMutation, type ApiFile } from '@/api/files';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';

import { DeletionRequestSheet } from './DeletionRequestSheet';
import { PendingDeletionNotice } from './PendingDeletionNotice';

const EXPORT_FILE: ApiFile = {
  path: '/me/export',
  fileName: 'my-belltower-data.json',
  mimeType: 'application/json',
};

export function PersonalDataSection(): ReactElement {
  const { deletionRequestedAt, deletionDueAt } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shareFile = useShareFileMutation();
  const downloadData = (): void => shareFile.mutate(EXPORT_FILE);
  return (
    <View className="gap-3">
      <ListGroup title="Your data">
        <ListRow
          icon={DownloadSimpleIcon}
          title="Download my data"
          subtitle="A copy of what Belltower stores about you"
          trailing={shareFile.isPending && <Spinner label="Preparing your data" />}
          isDisabled={shareFile.isPending}
          onPress={downloadData}
        />
        {deletionRequestedAt === null && (
          <ListRow
            icon={TrashIcon}
            title="Request data deletion"
            isDestructive
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {shareFile.error && (
        <Notice
          tone="danger"
          title="Couldn’t download your data"
          message={getErrorMessage(shareFile.error)}
          action={{ label: 'Try again', onPress: downloadData }}
        />
      )}
      {deletionRequestedAt && deletionDueAt ? (
        <PendingDeletionNotice requestedAt={deletionRequestedAt} dueAt={deletionDueAt} />
      ) : null}
      <DeletionRequestSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
