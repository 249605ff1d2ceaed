import FileText from 'lucide-react-native/icons/file-text';
import TableProperties from 'lucide-react-native/icons/table-properties';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../app/formatting';
import { describeImportRow, summarizeImport } from '../../../app/plant/importTexts';
import type { TagImportFlow } from '../../../app/plant/useTagImport';
import type { TagImport, TagImportError, TagImportRow } from '../../../protocol/generated';
import {
  Badge,
  Banner,
  GroupHeading,
  RowContent,
  RowGroup,
  useDisclosure,
  useListPadding,
  ValueRow,
  VirtualList,
} from '../../components';
import { spacing } from '../../theme';
import { CardSegment } from '../plant/CardSegment';
import { ColumnMappingSheet } from './ColumnMappingSheet';

const CHANGE_BADGES = {
  created: { label: 'New', color: 'running' },
  updated: { label: 'Changed', color: 'actionText' },
  unchanged: { label: 'Unchanged', color: 'label' },
} as const;

interface ImportPreviewProps {
  readonly flow: TagImportFlow;
  readonly preview: TagImport;
  readonly isDisabled: boolean;
}

function PreviewItem({ item }: { readonly item: TagImportError | TagImportRow }): ReactElement {
  if ('reason' in item) {
    const location = item.column === null ? `Line ${item.line}` : `Line ${item.line} · ${item.column}`;
    return <RowContent label={location} labelColor="criticalText" description={item.reason} />;
  }
  return (
    <RowContent label={item.name} description={describeImportRow(item)}>
      <View>
        {item.becomesReadOnly ? (
          <Badge label="Control off" color="criticalText" />
        ) : (
          <Badge {...CHANGE_BADGES[item.change]} />
        )}
      </View>
    </RowContent>
  );
}

function describeColumns({ columns }: TagImport): string {
  const skippedHeaders = columns
    .filter(({ field, example }) => field === null && example !== '')
    .map(({ header }) => header || 'untitled');
  return skippedHeaders.length > 0 ? `Not imported: ${skippedHeaders.join(', ')}` : 'All are imported';
}

function formatErrorHeading({ errors, errorCount }: TagImport): string {
  const heading = `${formatCount(errorCount, 'error')} to fix`;
  return errors.length < errorCount ? `${heading} · first ${errors.length} shown` : heading;
}

export function ImportPreview({ flow, preview, isDisabled }: ImportPreviewProps): ReactElement {
  const listPadding = useListPadding();
  const mappingSheet = useDisclosure();
  const hasErrors = preview.errorCount > 0;
  const items: readonly (TagImportError | TagImportRow)[] = hasErrors ? preview.errors : preview.rows;

  const header = (
    <View style={styles.header}>
      <RowGroup>
        <ValueRow
          icon={FileText}
          label={flow.fileName ?? ''}
          value="Change"
          isDisabled={isDisabled}
          onPress={flow.chooseFile}
        />
        <ValueRow
          icon={TableProperties}
          label="Columns"
          description={describeColumns(preview)}
          isDisabled={isDisabled}
          onPress={mappingSheet.open}
        />
      </RowGroup>
      {!hasErrors &&
        preview.warnings.map((warning) => <Banner key={warning} tone="neutral" message={warning} />)}
      <GroupHeading title={hasErrors ? formatErrorHeading(preview) : summarizeImport(preview)} />
    </View>
  );

  return (
    <>
      <VirtualList
        data={items}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <PreviewItem item={item} />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={listPadding}
      />
      {mappingSheet.isOpen && (
        <ColumnMappingSheet
          columns={preview.columns}
          onApply={flow.setColumnFields}
          onClose={mappingSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
