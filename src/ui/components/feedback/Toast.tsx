import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, metrics, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  success: { icon: CircleCheck, color: 'background', durationMs: 2500 },
  error: { icon: CircleAlert, color: 'criticalFill', durationMs: 6000 },
} as const;

/** Clears a footer button. */
const BOTTOM_OFFSET = 80;

interface Toast {
  readonly message: string;
  readonly tone: keyof typeof TONES;
}

const useToastStore = create<{ readonly toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. Show a sheet's own errors inside the sheet. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

/** Render it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  return toast && <TimedToast toast={toast} />;
}

/** A modal covers `ToastHost`, so a sheet repeats an error toast, which can be an alarm, above itself. */
export function SheetToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  return toast?.tone === 'error' ? <ToastView toast={toast} isCopy /> : null;
}

function TimedToast({ toast }: { readonly toast: Toast }): ReactElement {
  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(() => {
      useToastStore.setState({ toast: null });
    }, TONES[toast.tone].durationMs);
    return () => {
      clearTimeout(timer);
    };
  }, [toast]);
  return <ToastView toast={toast} />;
}

function ToastView({ toast, isCopy }: { readonly toast: Toast; readonly isCopy?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const { icon, color } = TONES[toast.tone];
  return (
    <View aria-hidden={isCopy} style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.toast}>
        <Icon icon={icon} color={color} size={18} />
        <AppText variant="bodyMedium" color="background" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: metrics.radius,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
});
