import type { CatalogTag } from './catalogTypes.js';

/** The word for a bool tag's state, as the app shows it. */
export function getStateLabel(
  { kind, options }: Pick<CatalogTag, 'kind' | 'options'>,
  isOn: boolean,
): string {
  const [trueLabel, falseLabel] = kind === 'runCommand' ? ['Running', 'Stopped'] : ['On', 'Off'];
  return isOn ? (options.trueLabel ?? trueLabel) : (options.falseLabel ?? falseLabel);
}
