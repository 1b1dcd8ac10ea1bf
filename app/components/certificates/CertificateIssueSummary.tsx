import type { ReactElement } from 'react';

import type { CertificateIssueResult, CertificateSkipReason } from '@/api/certificates';
import { Notice } from '@/components/feedback/Notice';
import { StatusPill } from '@/components/feedback/StatusPill';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { formatCount } from '@/lib/formatCount';

const MAX_NAME_COUNT = 5;

/** Reasons that staff can act on come first. */
const SKIP_REASON_LABELS: Record<CertificateSkipReason, string> = {
  unprintable_name: 'Name has characters that can’t be printed',
  not_marked_complete: 'Not marked complete',
  not_checked_in: 'Didn’t check in',
  already_issued: 'Already issued',
  account_deleted: 'Account deleted',
};

function summarizeNames(reason: string, names: string[]): string {
  // No filter in the attendee list finds unprintable names, so all of them are listed here.
  if (reason === 'unprintable_name' || names.length <= MAX_NAME_COUNT) return names.join(', ');
  return `${names.slice(0, MAX_NAME_COUNT).join(', ')} and ${names.length - MAX_NAME_COUNT} more`;
}

export function CertificateIssueSummary({
  result,
}: {
  result: CertificateIssueResult;
}): ReactElement {
  const { issuedCount, skippedRegistrations } = result;
  const skippedGroups = Object.entries(SKIP_REASON_LABELS)
    .map(([reason, label]) => ({
      reason,
      label,
      names: skippedRegistrations
        .filter((entry) => entry.reason === reason)
        .map(({ name }) => name),
    }))
    .filter(({ names }) => names.length > 0);

  return (
    <>
      {issuedCount > 0 ? (
        <Notice
          tone="success"
          title={`${formatCount(issuedCount, 'certificate')} issued`}
          message="Ready to download in My events."
        />
      ) : (
        <Notice title="No new certificates" message="Nobody else qualifies for one right now." />
      )}
      {skippedGroups.length > 0 && (
        <ListGroup title={`${skippedRegistrations.length} skipped`} className="py-1">
          {skippedGroups.map(({ reason, label, names }) => (
            <ListRow
              key={reason}
              title={label}
              subtitle={summarizeNames(reason, names)}
              detail={
                <StatusPill
                  label={String(names.length)}
                  tone={reason === 'unprintable_name' ? 'warning' : 'neutral'}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
