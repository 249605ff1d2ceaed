export * from './connection/useConnection';
export * from './events/useServerMessage';
export type { LiveValue } from './live/liveValue';
export * from './live/useLiveReading';
export * from './live/useServerTime';
export * from './session/sessionHooks';
export * from './site/siteHooks';
export * from './useServices';
