import type { ColorName } from './colors';

export type Severity = 'info' | 'warning' | 'critical';

interface SeverityColors {
  /** For text and icons on a dark surface. */
  readonly text: ColorName;
  readonly fill: ColorName;
  readonly textOnFill: ColorName;
}

export const severityColors: Readonly<Record<Severity, SeverityColors>> = {
  info: { text: 'info', fill: 'info', textOnFill: 'background' },
  warning: { text: 'warning', fill: 'warning', textOnFill: 'background' },
  critical: { text: 'criticalText', fill: 'criticalFill', textOnFill: 'text' },
};
