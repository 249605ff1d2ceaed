export const SEVERITY_LABELS = { info: 'Info', warning: 'Warning', critical: 'Critical' } as const;

export const LEVEL_LABELS = { LL: 'Low-low', L: 'Low', H: 'High', HH: 'High-high' } as const;

export const QUALITY_LABELS = { good: 'Good', stale: 'Stale', bad: 'Bad quality' } as const;
