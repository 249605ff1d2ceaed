import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSiteState } from '../../../app';
import {
  MAX_PARALLEL_SYMBOL_COUNT,
  MAX_STAGE_COUNT,
  setStageSymbol,
  type SymbolPosition,
} from '../../../app/dashboard/widgetForm';
import { moveItem } from '../../../app/dashboard/widgetLayout';
import type { FlowStage } from '../../../protocol/generated';
import {
  AppText,
  ErrorText,
  IconButton,
  RaisedButton,
  Row,
  RowGroup,
  TextLink,
  useIsDisabled,
  ValueRow,
} from '../../components';
import { spacing } from '../../theme';
import { ShapeIcon } from './ShapeIcon';
import { SymbolSheet } from './SymbolSheet';

interface StagesFieldProps {
  readonly stages: readonly FlowStage[];
  readonly error: string | undefined;
  readonly onChange: (stages: FlowStage[]) => void;
}

export function StagesField({ stages, error, onChange }: StagesFieldProps): ReactElement {
  const tagsById = useSiteState((state) => state.tagsById);
  const isDisabled = useIsDisabled();
  const [position, setPosition] = useState<SymbolPosition | null>(null);

  const renderStage = ({ symbols }: FlowStage, stageIndex: number): ReactElement => {
    const stageName = `stage ${stageIndex + 1}`;
    const moveStage = (offset: number): void => onChange(moveItem(stages, stageIndex, stageIndex + offset));
    return (
      <RowGroup key={stageIndex} title={`Stage ${stageIndex + 1}`}>
        {symbols.map(({ shape, label, tagId }, symbolIndex) => (
          <ValueRow
            key={symbolIndex}
            leading={<ShapeIcon shape={shape} />}
            label={label}
            description={tagsById.get(tagId)?.name ?? 'This tag was deleted'}
            isDisabled={isDisabled}
            onPress={() => setPosition({ stageIndex, symbolIndex })}
          />
        ))}
        <Row isPadded={false} style={styles.stageActions}>
          <TextLink
            label="Add in parallel"
            accessibilityLabel={`Add in parallel to ${stageName}`}
            isDisabled={isDisabled || symbols.length >= MAX_PARALLEL_SYMBOL_COUNT}
            onPress={() => setPosition({ stageIndex, symbolIndex: symbols.length })}
          />
          <View style={styles.spacer} />
          <IconButton
            icon={ArrowUp}
            label={`Move ${stageName} earlier`}
            isDisabled={isDisabled || stageIndex === 0}
            onPress={() => moveStage(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${stageName} later`}
            isDisabled={isDisabled || stageIndex === stages.length - 1}
            onPress={() => moveStage(1)}
          />
        </Row>
      </RowGroup>
    );
  };

  const editedSymbols = position ? stages[position.stageIndex]?.symbols : undefined;
  return (
    <>
      {stages.map(renderStage)}
      {stages.length === 0 && (
        <AppText variant="detail" style={styles.help}>
          Add the stages in the order that the process runs through them. A stage is one symbol, or up to
          three in parallel.
        </AppText>
      )}
      {error !== undefined && <ErrorText message={error} hasIcon />}
      <RaisedButton
        label="Add a stage"
        icon={Plus}
        variant="secondary"
        isDisabled={stages.length >= MAX_STAGE_COUNT}
        onPress={() => setPosition({ stageIndex: stages.length, symbolIndex: 0 })}
      />
      {position && (
        <SymbolSheet
          title={`Stage ${position.stageIndex + 1}`}
          symbol={editedSymbols?.[position.symbolIndex]}
          defaultShape={editedSymbols?.[0]?.shape ?? (stages.length === 0 ? 'tank' : 'pump')}
          onSubmit={(symbol) => {
            onChange(setStageSymbol(stages, position, symbol));
            setPosition(null);
          }}
          onClose={() => setPosition(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stageActions: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  spacer: { flex: 1 },
  help: { paddingHorizontal: spacing.xs },
});
