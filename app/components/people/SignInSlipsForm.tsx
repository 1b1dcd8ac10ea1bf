import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { useState, type ReactElement } from 'react';

import type { SignInSlipCounts } from '@/api/signInCodes';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { CheckboxRow } from '@/components/inputs/CheckboxRow';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { formatCount } from '@/lib/formatCount';

interface SignInSlipsFormProps {
  counts: SignInSlipCounts;
  isPrinting: boolean;
  onPrint: (replaceExistingCodes: boolean) => void;
}

export function SignInSlipsForm({
  counts: { withoutCodeCount, withCodeCount, maxSlipCount },
  isPrinting,
  onPrint,
}: SignInSlipsFormProps): ReactElement {
  const [isReplacing, setIsReplacing] = useState(false);
  const recipientCount = withoutCodeCount + (isReplacing ? withCodeCount : 0);
  const slipCount = Math.min(recipientCount, maxSlipCount);

  if (withoutCodeCount + withCodeCount === 0) {
    return (
      <Notice
        title="No one needs a code"
        message="Add or import parents and attendees first. Those who haven’t signed in get a slip."
      />
    );
  }
  return (
    <>
      <ListGroup footnote="Eight slips to an A4 page. Each code works once, within 14 days.">
        <ListRow title="Need a code" detail={formatCount(withoutCodeCount, 'person', 'people')} />
        {withCodeCount > 0 && (
          <CheckboxRow
            title={`Replace ${formatCount(withCodeCount, 'unused code')}`}
            subtitle="The earlier slips and codes stop working"
            isChecked={isReplacing}
            onChange={setIsReplacing}
          />
        )}
      </ListGroup>
      {recipientCount > slipCount && (
        <Notice message={`One PDF holds ${formatCount(slipCount, 'slip')}. Repeat for the rest.`} />
      )}
      <Button
        label={slipCount > 0 ? `Print ${formatCount(slipCount, 'code')}` : 'Print codes'}
        icon={PrinterIcon}
        isDisabled={slipCount === 0}
        isLoading={isPrinting}
        onPress={() => onPrint(isReplacing)}
      />
    </>
  );
}
