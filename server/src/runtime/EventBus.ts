import type { Logger } from './logger.js';

type Listener<Payload> = (payload: Payload) => void;

/** Synchronous typed events. A listener that throws is logged and does not stop the others. */
export class EventBus<Events> {
  private readonly listeners: { [Name in keyof Events]?: Listener<Events[Name]>[] } = {};

  constructor(private readonly logger: Logger) {}

  /** Returns the function that removes the listener. */
  on<Name extends keyof Events>(name: Name, listener: Listener<Events[Name]>): () => void {
    this.listeners[name] = [...(this.listeners[name] ?? []), listener];
    return () => {
      this.listeners[name] = this.listeners[name]?.filter((other) => other !== listener);
    };
  }

  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void {
    for (const listener of this.listeners[name] ?? []) {
      try {
        listener(payload);
      } catch (error) {
        this.logger.error({ err: error, event: name }, 'Event listener threw');
      }
    }
  }
}
