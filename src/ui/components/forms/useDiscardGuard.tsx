import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { DiscardSheet } from '../sheets/DiscardSheet';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  readonly discardSheet: ReactElement;
  /** Call it after a successful save or delete, before navigating away. */
  readonly allowRemoval: () => void;
}

/** Asks for confirmation before the screen is removed while `isDirty`: header back, Android back and the iOS swipe. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);

  const discardSheet = (
    <DiscardSheet
      isOpen={blockedAction !== null}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction !== null) navigation.dispatch(blockedAction);
      }}
      onCancel={() => {
        setBlockedAction(null);
      }}
    />
  );
  return { discardSheet, allowRemoval };
}
