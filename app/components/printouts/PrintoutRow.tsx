import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { useSharePrintoutMutation, type Printout } from '@/api/printouts';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { Icon } from '@/components/icons/Icon';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';

const ERROR_MESSAGES = {
  no_tickets: 'Nobody has a seat at this event.',
  no_hosts: 'This host no longer has any appointments.',
};

interface PrintoutRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  printout: Printout;
}

export function PrintoutRow({ printout, isDisabled, ...rowProps }: PrintoutRowProps): ReactElement {
  const { mutate: sharePrintout, error, isPending } = useSharePrintoutMutation();
  return (
    <>
      <ListRow
        {...rowProps}
        isDisabled={isDisabled || isPending}
        trailing={
          isPending ? (
            <Spinner label="Preparing the PDF" />
          ) : (
            <Icon icon={ExportIcon} tone="tertiary" />
          )
        }
        onPress={() => sharePrintout(printout)}
      />
      {error && (
        <Notice
          tone="danger"
          className="mx-3 mb-3"
          message={getErrorMessage(error, ERROR_MESSAGES)}
          action={{ label: 'Try again', onPress: () => sharePrintout(printout) }}
        />
      )}
    </>
  );
}
