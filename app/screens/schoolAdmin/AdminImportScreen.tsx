import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';

import type { ImportResource, ImportResult } from '@/api/imports';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { IMPORT_FORMATS, type ImportFormat } from '@/components/imports/importFormats';
import { ImportSteps } from '@/components/imports/ImportSteps';
import { useImportFlow } from '@/components/imports/useImportFlow';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackHeader } from '@/components/layout/StackHeader';
import { formatCount } from '@/lib/formatCount';

function describeResult(result: ImportResult, { nouns }: ImportFormat): string {
  const changes = [
    result.createdCount > 0 && `${formatCount(result.createdCount, ...nouns)} added.`,
    result.updatedCount > 0 && `${formatCount(result.updatedCount, ...nouns)} updated.`,
  ];
  // A retry after a lost response finds no changes left.
  return changes.filter(Boolean).join(' ') || 'Everything in the file is in Belltower.';
}

export function AdminImportScreen({
  route,
}: StaticScreenProps<{ resource: ImportResource }>): ReactElement {
  const navigation = useNavigation();
  const format = IMPORT_FORMATS[route.params.resource];
  const flow = useImportFlow(route.params.resource);
  const resultMessage = flow.appliedResult ? describeResult(flow.appliedResult, format) : null;
  useAnnouncement(resultMessage);
  return (
    <Screen>
      <StackHeader title={format.title} onBack={navigation.goBack} />
      {resultMessage ? (
        <ScrollContent>
          <EmptyState
            icon={CheckCircleIcon}
            tone="success"
            title="Import complete"
            message={resultMessage}
            action={{ label: 'Done', onPress: navigation.goBack }}
            secondaryAction={{ label: 'Import another file', onPress: flow.pickFile }}
          />
        </ScrollContent>
      ) : (
        <ImportSteps flow={flow} format={format} />
      )}
    </Screen>
  );
}
