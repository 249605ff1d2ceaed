import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../useServices';
import type { ServerMessageOfType, ServerMessageType } from './ServerMessageBus';

/** Calls `listener` for each socket message of `type` while the component is mounted. */
export function useServerMessage<Type extends ServerMessageType>(
  type: Type,
  listener: (message: ServerMessageOfType<Type>) => void,
): void {
  const { serverMessages } = useServices();
  const handleMessage = useEffectEvent(listener);
  useEffect(
    () => serverMessages.subscribe(type, (message) => handleMessage(message)),
    [serverMessages, type],
  );
}
