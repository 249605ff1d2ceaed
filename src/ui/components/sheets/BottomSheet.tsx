import { useId, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { SheetToastHost } from '../feedback/Toast';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useIsScreenFocused } from './useIsScreenFocused';
import { ParentSheetIdContext, useSheetQueue } from './useSheetQueue';

interface BottomSheetProps extends SheetPanelProps {
  readonly isOpen: boolean;
}

/** `children` are mounted only while it is open. To open a sheet over this one, render it in `children`. */
export function BottomSheet({ isOpen, ...panelProps }: BottomSheetProps): ReactElement | null {
  // A tapped notification can cover a screen whose sheet is open. That sheet must not block the new screen's.
  const isScreenFocused = useIsScreenFocused();
  return isOpen && isScreenFocused ? <SheetModal {...panelProps} /> : null;
}

function SheetModal(props: SheetPanelProps): ReactElement | null {
  const sheetId = useId();
  const isFirstInQueue = useSheetQueue(sheetId);
  const insets = useSafeAreaInsets();
  if (!isFirstInQueue) return null;
  return (
    // No native animation: iOS cannot present the next modal during a dismissal transition.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={props.onClose}
            style={StyleSheet.absoluteFill}
          />
          <ParentSheetIdContext value={sheetId}>
            <SheetPanel {...props} />
          </ParentSheetIdContext>
        </KeyboardAvoidingView>
        <SheetToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
});
