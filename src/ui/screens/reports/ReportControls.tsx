import type { ReactElement } from 'react';
import { useConnection, useSite } from '../../../app';
import { formatRange, INTERVAL_LABELS, PRESET_LABELS } from '../../../app/reports/reportRange';
import {
  canReportOnTag,
  MAX_REPORT_TAG_COUNT,
  type ReportSelection,
} from '../../../app/reports/useReportSelection';
import {
  ChoiceRow,
  ChoiceSheet,
  Fieldset,
  Row,
  RowGroup,
  SegmentedControl,
  useDisclosure,
  ValueRow,
  type ChoiceOption,
} from '../../components';
import { MultiTagPickerRow } from '../../tags/TagPicker';
import { CustomRangeSheet } from './CustomRangeSheet';

function convertToOptions<Value extends string>(labels: Record<Value, string>): ChoiceOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

const RANGE_OPTIONS = convertToOptions({ ...PRESET_LABELS, custom: 'Custom range…' });
const INTERVAL_OPTIONS = convertToOptions(INTERVAL_LABELS);
const AGGREGATE_OPTIONS = convertToOptions({ mean: 'Average', minimum: 'Minimum', maximum: 'Maximum' });

export function ReportControls({ selection }: { readonly selection: ReportSelection }): ReactElement {
  const { tagIds, range, interval, aggregate, updateChoices } = selection;
  const { timezone } = useSite();
  const { isOnline } = useConnection();
  const presetSheet = useDisclosure();
  const customSheet = useDisclosure();
  return (
    <Fieldset isDisabled={!isOnline}>
      <RowGroup>
        <MultiTagPickerRow
          label="Tags"
          values={tagIds}
          maxCount={MAX_REPORT_TAG_COUNT}
          isSelectable={canReportOnTag}
          onChange={(values) => updateChoices({ tagIds: values })}
        />
        <ValueRow
          label="Range"
          value={formatRange(range, timezone)}
          isDisabled={!isOnline}
          onPress={presetSheet.open}
        />
        <Row>
          <SegmentedControl
            label="Interval"
            options={INTERVAL_OPTIONS}
            value={interval}
            onChange={(value) => updateChoices({ interval: value })}
          />
        </Row>
        {interval !== 'raw' && (
          <ChoiceRow
            label="Value"
            presentation="list"
            options={AGGREGATE_OPTIONS}
            value={aggregate}
            onChange={(value) => updateChoices({ aggregate: value })}
          />
        )}
      </RowGroup>
      <ChoiceSheet
        isOpen={presetSheet.isOpen}
        title="Range"
        options={RANGE_OPTIONS}
        value={typeof range === 'string' ? range : 'custom'}
        onChange={(value) => (value === 'custom' ? customSheet.open() : updateChoices({ range: value }))}
        onClose={presetSheet.close}
      />
      {customSheet.isOpen && (
        <CustomRangeSheet
          range={range}
          onChange={(value) => updateChoices({ range: value })}
          onClose={customSheet.close}
        />
      )}
    </Fieldset>
  );
}
