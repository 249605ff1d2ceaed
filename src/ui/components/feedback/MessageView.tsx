import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon, type IconComponent } from '../basics/Icon';
import { RaisedButton } from '../basics/RaisedButton';
import { TextLink, type TextLinkProps } from '../basics/TextLink';

const KINDS = {
  empty: { icon: Inbox, color: 'label', title: 'Nothing here yet', message: undefined },
  error: { icon: CircleAlert, color: 'criticalText', title: 'Couldn’t load this', message: undefined },
  offline: {
    icon: WifiOff,
    color: 'label',
    title: 'You’re offline',
    message: 'This needs a connection to the server.',
  },
  notPermitted: {
    icon: Lock,
    color: 'label',
    title: 'You don’t have access',
    message: 'Ask a manager of this site if you need it.',
  },
} as const;

interface MessageViewProps {
  /** Selects the default icon, title and message. */
  readonly kind: keyof typeof KINDS;
  readonly title?: string;
  readonly message?: string;
  readonly icon?: IconComponent;
  /** Adds a Retry button. */
  readonly onRetry?: () => void;
  readonly action?: ComponentProps<typeof RaisedButton>;
  readonly secondaryAction?: TextLinkProps;
  /** For use inside a tile or a group: no icon and less padding. */
  readonly isCompact?: boolean;
}

/** The empty, error, offline or not-permitted state of a screen or a list. */
export function MessageView({
  kind,
  title = KINDS[kind].title,
  message = KINDS[kind].message,
  icon = KINDS[kind].icon,
  onRetry,
  action,
  secondaryAction,
  isCompact = false,
}: MessageViewProps): ReactElement {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && (
        <View style={styles.illustration}>
          <Icon icon={icon} color={KINDS[kind].color} size={iconSizes.illustration} />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant={isCompact ? 'bodyStrong' : 'title'} align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant={isCompact ? 'detail' : 'body'}
          color="secondary"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      )}
      {(onRetry ?? action ?? secondaryAction) && (
        <View style={styles.actions}>
          {onRetry && (
            <RaisedButton label="Retry" variant={isCompact ? 'secondary' : 'primary'} onPress={onRetry} />
          )}
          {action && <RaisedButton {...action} />}
          {secondaryAction && <TextLink {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  illustration: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 260, marginTop: spacing.md, gap: spacing.xs },
});
