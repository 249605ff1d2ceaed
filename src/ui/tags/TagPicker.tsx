import { useMemo, type ReactElement } from 'react';

import { useSiteTree } from '../../app';
import type { SiteTree, Tag } from '../../protocol/generated';
import {
  ChoiceRow,
  ChoiceSheet,
  MultiChoiceRow,
  type ChoiceOption,
  type ChoiceRowProps,
  type ChoiceSheetProps,
  type MultiChoiceRowProps,
} from '../components';

interface TagFilter {
  readonly dataType?: Tag['dataType'];
  /** A further condition. Keep its identity stable, or a large site's list is rebuilt on each render. */
  readonly isSelectable?: (tag: Tag) => boolean;
}

type PickerProps<Props> = Omit<Props, 'options' | 'presentation'> & TagFilter;

function createTagOptions(tree: SiteTree, { dataType, isSelectable }: TagFilter): ChoiceOption<string>[] {
  const sectionNames = new Map(tree.sections.map(({ id, name }) => [id, name]));
  const devicePaths = new Map(
    tree.devices.map(({ id, name, sectionId }) => [id, `${sectionNames.get(sectionId) ?? ''} › ${name}`]),
  );
  return tree.tags
    .filter((tag) => (dataType === undefined || tag.dataType === dataType) && (isSelectable?.(tag) ?? true))
    .map(({ id, name, unit, deviceId }) => ({
      value: id,
      label: name,
      description: [devicePaths.get(deviceId), unit].filter(Boolean).join(' · '),
    }));
}

/** The `options` and `emptyText` of a choice among the open site's tags, for use with any choice component. */
export function useTagChoices({ dataType, isSelectable }: TagFilter = {}): {
  options: readonly ChoiceOption<string>[];
  emptyText: string;
} {
  const { tree } = useSiteTree();
  const options = useMemo(
    () => (tree ? createTagOptions(tree, { dataType, isSelectable }) : []),
    [tree, dataType, isSelectable],
  );
  return {
    options,
    emptyText: tree ? 'This site has no suitable tags yet.' : 'The site’s tags haven’t loaded yet.',
  };
}

export function TagPickerSheet({
  dataType,
  isSelectable,
  ...props
}: PickerProps<ChoiceSheetProps<string>>): ReactElement {
  return <ChoiceSheet {...useTagChoices({ dataType, isSelectable })} {...props} />;
}

export function TagPickerRow({
  dataType,
  isSelectable,
  ...props
}: PickerProps<ChoiceRowProps<string>>): ReactElement {
  return <ChoiceRow presentation="list" {...useTagChoices({ dataType, isSelectable })} {...props} />;
}

export function MultiTagPickerRow({
  dataType,
  isSelectable,
  ...props
}: PickerProps<MultiChoiceRowProps<string>>): ReactElement {
  return <MultiChoiceRow {...useTagChoices({ dataType, isSelectable })} {...props} />;
}
