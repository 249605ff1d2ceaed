import type { Unsubscribe } from '../../platform/PlatformAdapters';
import type { ServerMessage } from '../../protocol/generated';

export type ServerMessageType = ServerMessage['type'];

export type ServerMessageOfType<Type extends ServerMessageType> = Extract<ServerMessage, { type: Type }>;

type Listener = (message: ServerMessage) => void;

/** Distributes socket messages to listeners. A listener that throws does not stop the others. */
export class ServerMessageBus {
  private readonly listeners = new Set<Listener>();

  subscribe<Type extends ServerMessageType>(
    type: Type,
    listener: (message: ServerMessageOfType<Type>) => void,
  ): Unsubscribe {
    const filteredListener: Listener = (message) => {
      if (message.type === type) listener(message as ServerMessageOfType<Type>);
    };
    this.listeners.add(filteredListener);
    return () => this.listeners.delete(filteredListener);
  }

  publish(message: ServerMessage): void {
    for (const listener of this.listeners) {
      try {
        listener(message);
      } catch (error) {
        console.error(`A listener failed for socket message type=${message.type}`, error);
      }
    }
  }
}
