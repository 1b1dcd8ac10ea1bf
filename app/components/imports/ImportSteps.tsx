import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { BottomBar } from '@/components/layout/BottomBar';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { formatCount } from '@/lib/formatCount';

import type { ImportFormat } from './importFormats';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import type { ImportFlow } from './useImportFlow';

interface ImportStepsProps {
  flow: ImportFlow;
  format: ImportFormat;
}

export function ImportSteps({ flow, format }: ImportStepsProps): ReactElement {
  const { fileName, preview, failure, isChecking, isApplying } = flow;
  const changeCount = preview ? preview.createdCount + preview.updatedCount : 0;
  return (
    <>
      {/* A new key scrolls back to the top, where the file's state is. */}
      <ScrollContent key={`${isChecking}-${failure?.message}`} className="gap-5 px-page pt-2">
        {fileName !== undefined && (
          <ListGroup>
            <ListRow
              icon={TableIcon}
              title={fileName}
              subtitle={isChecking ? 'Checking every row…' : 'Tap to choose another file'}
              trailing={isChecking && <Spinner label="Checking the file" />}
              onPress={isChecking || isApplying ? undefined : flow.pickFile}
            />
          </ListGroup>
        )}
        {failure && (
          <Notice
            tone="danger"
            message={failure.message}
            action={failure.retry && { label: 'Try again', onPress: failure.retry }}
          />
        )}
        {preview ? <ImportPreview result={preview} /> : <ImportGuide format={format} />}
      </ScrollContent>
      <BottomBar>
        {changeCount > 0 ? (
          <Button
            label={`Import ${formatCount(changeCount, ...format.nouns)}`}
            isLoading={isApplying}
            onPress={flow.applyImport}
          />
        ) : (
          <Button
            label="Choose a file"
            icon={FileArrowUpIcon}
            isDisabled={isChecking}
            onPress={flow.pickFile}
          />
        )}
      </BottomBar>
    </>
  );
}
