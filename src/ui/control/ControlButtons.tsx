import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControlConditions } from '../../app/control/controlHooks';
import {
  findDisabledReason,
  getActionLabel,
  listControlActions,
  type ControlAction,
} from '../../app/control/controlRules';
import type { Tag } from '../../protocol/generated';
import { AppText, RaisedButton } from '../components';
import { spacing } from '../theme';

const ACTION_ICONS = { set: SlidersHorizontal, start: Play, stop: Square } as const;

interface ControlButtonsProps {
  readonly tag: Tag;
  readonly onPress: (action: ControlAction) => void;
}

/** Start and Stop are two buttons, never a toggle, so that a late reading cannot invert what a press does. */
export function ControlButtons({ tag, onPress }: ControlButtonsProps): ReactElement {
  const conditions = useControlConditions(tag);
  const controls = listControlActions(tag).map((action) => ({
    action,
    disabledReason: findDisabledReason(action, conditions),
  }));
  const shownReason = controls.find(({ disabledReason }) => disabledReason !== null)?.disabledReason;
  return (
    <>
      {shownReason ? (
        <AppText variant="detail" align="center">
          {shownReason}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        {controls.map(({ action, disabledReason }) => (
          <View key={action} style={styles.button}>
            <RaisedButton
              label={getActionLabel(tag, action)}
              icon={action === 'set' || tag.kind === 'runCommand' ? ACTION_ICONS[action] : undefined}
              isDisabled={disabledReason !== null}
              onPress={() => onPress(action)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
