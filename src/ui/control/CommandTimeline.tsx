import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSite } from '../../app';
import type { CommandProgress } from '../../app/control/commandProgress';
import type { CommandStep } from '../../app/control/commandSteps';
import { useCommandSteps } from '../../app/control/controlHooks';
import { formatTimeWithSeconds, getTimeZoneNote } from '../../app/formatting';
import type { Tag } from '../../protocol/generated';
import { AppText, Icon, useAnnouncement } from '../components';
import { colors, iconSizes, spacing } from '../theme';

const STEP_ICONS = {
  done: { icon: CircleCheck, color: 'running' },
  failed: { icon: CircleX, color: 'criticalText' },
  unknown: { icon: CircleQuestionMark, color: 'warning' },
} as const;

export function StepIcon({ status }: Pick<CommandStep, 'status'>): ReactElement {
  return (
    <View style={styles.icon}>
      {status === 'active' ? (
        <ActivityIndicator aria-hidden color={colors.actionText} />
      ) : (
        <Icon {...STEP_ICONS[status]} size={iconSizes.large} />
      )}
    </View>
  );
}

interface CommandTimelineProps {
  readonly tag: Tag;
  readonly progress: CommandProgress;
}

export function CommandTimeline({ tag, progress }: CommandTimelineProps): ReactElement {
  const { timezone } = useSite();
  const steps = useCommandSteps(tag, progress);
  const timeZoneNote = progress.phase === 'stored' ? getTimeZoneNote(progress.startedAtMs, timezone) : null;
  useAnnouncement(steps.at(-1)?.title ?? '');
  return (
    <View style={styles.timeline}>
      {steps.map((step, index) => (
        <View accessible key={index} style={styles.step}>
          <View style={styles.rail}>
            <StepIcon status={step.status} />
            {index < steps.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={[styles.texts, index < steps.length - 1 && styles.spacedTexts]}>
            <View style={styles.titleLine}>
              <AppText variant="bodyStrong" style={styles.texts}>
                {step.title}
              </AppText>
              {step.time ? (
                <AppText variant="caption">{formatTimeWithSeconds(step.time, timezone)}</AppText>
              ) : null}
            </View>
            <AppText variant="caption">{step.detail}</AppText>
          </View>
        </View>
      ))}
      {timeZoneNote !== null && (
        <AppText variant="caption" align="right">
          {timeZoneNote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  icon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.divider },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  spacedTexts: { paddingBottom: 14 },
});
