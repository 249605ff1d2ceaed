import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { formatExactNumber, formatTagValueWithUnit } from '../../../app/formatting';
import { RAW_TYPE_LABELS } from '../../../app/plant/driverProfiles';
import type { Tag, TestRead } from '../../../protocol/generated';
import { AppText, ErrorText, Icon, Row, RowGroup, ValueRow } from '../../components';

const MAX_MESSAGE_LINE_COUNT = 8;
const MIN_PLAIN_MAGNITUDE = 1e-6;
const MAX_PLAIN_MAGNITUDE = 1e12;

type Decoding = NonNullable<TestRead['decodings']>[number];

interface TestReadResultProps {
  readonly result: TestRead;
  readonly tag: Pick<Tag, 'kind' | 'unit' | 'options' | 'dataType'>;
  readonly onChooseDecoding: (decoding: Decoding) => void;
  readonly onChooseMessageField: (path: string) => void;
}

function formatWord(word: number): string {
  return `0x${word.toString(16).toUpperCase().padStart(4, '0')}`;
}

/** A fixed order, the same as in the editor. It never depends on the values. */
function sortByRawType(decodings: readonly Decoding[]): Decoding[] {
  return Object.keys(RAW_TYPE_LABELS).flatMap((type) => decodings.filter(({ rawType }) => rawType === type));
}

/** A wrong decoding is often tiny or huge, and would fill the row with digits. */
function formatDecodedValue(value: number | null): string {
  if (value === null) return 'Not a number';
  const magnitude = Math.abs(value);
  const isPlain = magnitude === 0 || (magnitude >= MIN_PLAIN_MAGNITUDE && magnitude < MAX_PLAIN_MAGNITUDE);
  return isPlain ? formatExactNumber(value) : value.toExponential(3);
}

export function TestReadResult({
  result,
  tag,
  onChooseDecoding,
  onChooseMessageField,
}: TestReadResultProps): ReactElement {
  const { value, cause, rawWords, decodings = [], lastMessage } = result;
  return (
    <>
      {cause !== undefined && <ErrorText hasIcon message={cause} />}
      {(value !== null || rawWords) && (
        <RowGroup isInset>
          {value !== null && (
            <ValueRow
              label="With these settings"
              value={formatTagValueWithUnit(tag, value)}
              valueColor="text"
            />
          )}
          {rawWords && (
            <Row>
              <AppText variant="label">Raw words</AppText>
              <AppText selectable>{rawWords.map(formatWord).join('  ')}</AppText>
            </Row>
          )}
        </RowGroup>
      )}
      {tag.dataType === 'number' && decodings.length > 0 && (
        <RowGroup
          isInset
          title="Tap the value that the device shows"
          note="Several can look plausible, so compare with the device’s display or manual."
        >
          {sortByRawType(decodings).map((decoding) => {
            const { rawType, byteOrder } = decoding;
            const isChosen =
              rawType === tag.options.rawType && byteOrder === (tag.options.byteOrder ?? 'ABCD');
            return (
              <ValueRow
                key={`${rawType} ${byteOrder}`}
                label={`${RAW_TYPE_LABELS[rawType]}, ${byteOrder}`}
                value={formatDecodedValue(decoding.value)}
                valueColor="text"
                trailing={isChosen && <Icon icon={Check} color="actionText" />}
                hasChevron={false}
                onPress={() => onChooseDecoding(decoding)}
              />
            );
          })}
        </RowGroup>
      )}
      {lastMessage && (
        <RowGroup
          isInset
          title="Last message"
          note={
            lastMessage.isRetained
              ? 'The broker kept this message from earlier, so it may be old.'
              : undefined
          }
        >
          <Row>
            <AppText selectable variant="detail" color="text" numberOfLines={MAX_MESSAGE_LINE_COUNT}>
              {lastMessage.text}
            </AppText>
          </Row>
        </RowGroup>
      )}
      {lastMessage && lastMessage.fields.length > 0 && (
        <RowGroup isInset title="Tap the field to read">
          {lastMessage.fields.map(({ path, text }) => (
            <ValueRow
              key={path}
              label={path}
              value={text}
              valueColor="text"
              hasChevron={false}
              onPress={() => onChooseMessageField(path)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
