import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { useCreateSignInSlipsMutation, useSignInSlipCountsQuery } from '@/api/signInCodes';
import { Button } from '@/components/buttons/Button';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Notice } from '@/components/feedback/Notice';
import { QueryState } from '@/components/feedback/QueryState';
import { useToast } from '@/components/feedback/useToast';
import { Sheet } from '@/components/layout/Sheet';
import { useDeviceServices, type LocalFile } from '@/device';

import { SignInSlipsForm } from './SignInSlipsForm';

const LOST_RESPONSE_MESSAGE =
  'The PDF didn’t arrive. If its codes were issued, replace the unused codes to print them again.';
const ERROR_MESSAGES: ErrorMessages = {
  no_recipients: 'Everyone has a code already.',
  timeout: LOST_RESPONSE_MESSAGE,
  network_error: LOST_RESPONSE_MESSAGE,
};

/** Open while mounted. */
export function SignInSlipsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { files } = useDeviceServices();
  const showToast = useToast();
  const countsQuery = useSignInSlipCountsQuery();
  const { data: pdfFile, error, isPending, mutate: createSlips } = useCreateSignInSlipsMutation();

  function sharePdf(file: LocalFile): void {
    files.shareFile(file).catch(() => showToast('Couldn’t open the PDF. Try again.', 'danger'));
  }

  return (
    <Sheet
      isOpen
      // Closing now would lose the only copy of the codes.
      onClose={() => !isPending && onClose()}
      title="Print sign-in codes"
      subtitle="For parents and attendees who haven’t signed in."
    >
      {error && <Notice tone="danger" message={getErrorMessage(error, ERROR_MESSAGES)} />}
      {pdfFile ? (
        <>
          <Notice
            tone="success"
            title="The codes are ready"
            message="Print or save the PDF before you close this. These codes can’t be shown again."
          />
          <Button label="Print or save PDF" icon={PrinterIcon} onPress={() => sharePdf(pdfFile)} />
        </>
      ) : (
        <View className="-mx-page">
          <QueryState query={countsQuery} skeleton={<ListSkeleton variant="rows" rowCount={2} />}>
            {(counts) => (
              <View className="gap-3 px-page">
                <SignInSlipsForm
                  counts={counts}
                  isPrinting={isPending}
                  onPrint={(replaceExistingCodes) =>
                    createSlips({ replaceExistingCodes }, { onSuccess: sharePdf })
                  }
                />
              </View>
            )}
          </QueryState>
        </View>
      )}
    </Sheet>
  );
}
