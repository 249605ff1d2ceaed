import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, metrics, severityColors, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon, type IconComponent } from '../basics/Icon';
import { TextLink, type TextLinkProps } from '../basics/TextLink';
import { Touchable } from '../basics/Touchable';
import { useScaledWindowWidth } from '../layout/useScaledWindowWidth';
import { SEVERITY_ICONS } from './SeverityIcon';

const TONES = {
  critical: { ...severityColors.critical, icon: SEVERITY_ICONS.critical },
  warning: { ...severityColors.warning, icon: SEVERITY_ICONS.warning },
  info: { ...severityColors.info, icon: SEVERITY_ICONS.info },
  offline: { fill: 'outline', textOnFill: 'text', icon: WifiOff },
  neutral: { fill: 'surface', textOnFill: 'label', icon: Info },
} as const;

/** In a narrower window the message would wrap anyway, and leave the separator at the end of a line. */
const MIN_SINGLE_LINE_WIDTH = 350;

interface BannerProps {
  /** The three severity tones are reserved for alarms. */
  readonly tone: keyof typeof TONES;
  /** Bold text. */
  readonly title?: string;
  /** Regular text, after the title. */
  readonly message?: string;
  readonly icon?: IconComponent;
  /** Makes the whole banner a button with a chevron. */
  readonly onPress?: () => void;
  /** A link at the end of a neutral banner that has no `onPress`. */
  readonly action?: TextLinkProps;
  readonly style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  onPress,
  action,
  style,
}: BannerProps): ReactElement {
  const { fill, textOnFill } = TONES[tone];
  const separator = useScaledWindowWidth() < MIN_SINGLE_LINE_WIDTH ? '\n' : ' · ';
  const bannerStyle = [styles.banner, { backgroundColor: colors[fill] }, style];
  const content = (
    <>
      <Icon icon={icon} color={textOnFill} />
      <AppText color={textOnFill} style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={textOnFill}>
            {title}
          </AppText>
        )}
        {title !== undefined && message !== undefined && separator}
        {message}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      <Icon icon={ChevronRight} color={textOnFill} size={18} />
    </Touchable>
  ) : (
    <View role="status" style={bannerStyle}>
      {content}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    borderRadius: metrics.radius,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
