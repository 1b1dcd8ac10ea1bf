import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportResult } from '@/api/imports';
import { Notice } from '@/components/feedback/Notice';
import { StatusPill } from '@/components/feedback/StatusPill';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import { formatCount } from '@/lib/formatCount';
import { useIsLargeText } from '@/theme/fontScale';
import { CONTAINER_TONES, type ContainerTone } from '@/theme/tones';

interface CountTileProps {
  count: number;
  label: string;
  tone: ContainerTone;
}

function CountTile({ count, label, tone }: CountTileProps): ReactElement {
  const { className, contentTone } = CONTAINER_TONES[count > 0 ? tone : 'neutral'];
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={`rounded-card p-3 ${isLargeText ? '' : 'flex-1'} ${className}`}>
      <Text variant="title" tone={contentTone}>
        {count.toLocaleString('en')}
      </Text>
      <Text variant="label" weight="medium" tone={contentTone}>
        {label}
      </Text>
    </View>
  );
}

interface RowMessagesProps {
  title: string;
  messages: ImportResult['errors'];
  totalCount: number;
}

function RowMessages({ title, messages, totalCount }: RowMessagesProps): ReactElement {
  const hiddenCount = totalCount - messages.length;
  return (
    <ListGroup
      title={title}
      footnote={hiddenCount > 0 ? `And ${hiddenCount.toLocaleString('en')} more.` : undefined}
    >
      {messages.map(({ rowNumber, message }, index) => (
        <ListRow key={index} title={`Row ${rowNumber}`} subtitle={message} />
      ))}
    </ListGroup>
  );
}

export function ImportPreview({ result }: { result: ImportResult }): ReactElement {
  const isLargeText = useIsLargeText();
  const { createdCount, updatedCount, errorCount, warningCount, sampleRows } = result;
  const isSample = sampleRows.length < createdCount + updatedCount;

  if (errorCount > 0) {
    return (
      <>
        <Notice
          tone="danger"
          title={`${formatCount(errorCount, 'row needs', 'rows need')} fixing`}
          message="Nothing was imported. Correct the file, then choose it again."
        />
        <RowMessages title="What to fix" messages={result.errors} totalCount={errorCount} />
      </>
    );
  }
  return (
    <>
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
        <CountTile count={createdCount} label="New" tone="success" />
        <CountTile count={updatedCount} label="Updated" tone="primary" />
        <CountTile count={result.unchangedCount} label="Unchanged" tone="neutral" />
      </View>
      {warningCount > 0 && (
        <RowMessages
          title="Check these rows"
          messages={result.warnings}
          totalCount={warningCount}
        />
      )}
      {sampleRows.length === 0 ? (
        <Notice tone="success" message="Everything in this file is already in Belltower." />
      ) : (
        <ListGroup title={isSample ? 'Some of the changes' : 'Changes'}>
          {sampleRows.map(({ rowNumber, name, detail, change }) => (
            <ListRow
              key={rowNumber}
              title={name}
              subtitle={detail}
              detail={
                change === 'create' ? (
                  <StatusPill label="New" tone="success" />
                ) : (
                  <StatusPill label="Updated" tone="primary" />
                )
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
