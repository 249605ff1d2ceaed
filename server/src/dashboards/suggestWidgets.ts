import type { CatalogDevice, CatalogTag } from '../plant/catalogTypes.js';
import { groupBy } from '../runtime/collections.js';
import type { WidgetContent } from './widgetRules.js';

const MAX_SUGGESTED_WIDGET_COUNT = 24;
const MAX_TITLE_LENGTH = 80;

/** Lower is more important: tags with limits, then machinery, then other measures, then setpoints. */
function getPriority(tag: CatalogTag): number {
  if (tag.thresholds.length > 0) return 0;
  if (tag.kind === 'runCommand') return 1;
  return tag.kind === 'measure' ? 2 : 3;
}

/** Returns a KPI or a lamp for each of the most important tags of `devices`, in plant order. */
export function suggestWidgets(devices: readonly CatalogDevice[]): WidgetContent[] {
  const candidates = devices.flatMap((device) => device.tags.map((tag) => ({ device, tag })));
  const ranked = [...candidates].sort((first, second) => getPriority(first.tag) - getPriority(second.tag));
  const selected = new Set(ranked.slice(0, MAX_SUGGESTED_WIDGET_COUNT));
  const selectedByName = groupBy(selected, ({ tag }) => tag.name);
  return candidates
    .filter((candidate) => selected.has(candidate))
    .map(({ device, tag }) => {
      const qualifiedName = `${device.name} · ${tag.name}`;
      const isAmbiguous = selectedByName.get(tag.name)?.length !== 1;
      return {
        type: tag.dataType === 'bool' ? 'lamp' : 'kpi',
        title: isAmbiguous && qualifiedName.length <= MAX_TITLE_LENGTH ? qualifiedName : tag.name,
        tagIds: [tag.id],
        stages: null,
      };
    });
}
