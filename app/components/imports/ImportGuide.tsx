import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { StatusPill } from '@/components/feedback/StatusPill';
import { useToast } from '@/components/feedback/useToast';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import { useDeviceServices } from '@/device';

import { buildTemplateCsv, type ImportFormat } from './importFormats';

export function ImportGuide({ format }: { format: ImportFormat }): ReactElement {
  const { files } = useDeviceServices();
  const showToast = useToast();

  function shareTemplate(): void {
    const fileName = `${format.nouns[1]}.csv`;
    files
      .writeFile({ fileName, mimeType: 'text/csv', content: buildTemplateCsv(format) })
      .then((file) => files.shareFile(file))
      .catch(() => showToast('Couldn’t save the template', 'danger'));
  }

  return (
    <>
      <View className="gap-1.5">
        <Text role="heading" variant="title">
          Start from a spreadsheet
        </Text>
        <Text tone="secondary">
          {format.introduction} You’ll see a preview before anything changes.
        </Text>
      </View>
      <ListGroup
        title="Column headings, in any order"
        footnote="Excel (.xlsx) or CSV UTF-8, up to 5 MB and 20,000 rows. An empty cell never erases anything."
      >
        {format.columns.map(({ name, description, isRequired }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={description}
            detail={isRequired && <StatusPill label="Required" tone="primary" />}
          />
        ))}
      </ListGroup>
      <Button
        label="Get a blank template"
        icon={DownloadSimpleIcon}
        variant="secondary"
        size="medium"
        onPress={shareTemplate}
      />
    </>
  );
}
