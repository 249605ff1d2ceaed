import type { ReactElement } from 'react';
import { useConnection } from '../../../app';
import { usePin } from '../../../app/pin/usePin';
import { BottomSheet, RowGroup, showToast, SwitchRow, useDisclosure, ValueRow } from '../../components';
import { PinSetupSteps } from '../../pin/PinSetupSteps';

const PIN_ROWS = {
  unset: { label: 'Set up a PIN' },
  ready: { label: 'Change PIN' },
  locked: { label: 'Reset PIN', value: 'Locked', valueColor: 'criticalText' },
} as const;

export function PinRows(): ReactElement | null {
  const { state, setBiometricsEnabled } = usePin();
  const { isOnline } = useConnection();
  const sheet = useDisclosure();
  if (!state) return null;

  const changeBiometrics = (isEnabled: boolean): void => {
    setBiometricsEnabled(isEnabled).catch(() => showToast('This phone couldn’t store the setting.', 'error'));
  };
  const handleSaved = (): void => {
    sheet.close();
    showToast('PIN saved');
  };
  return (
    <RowGroup title="Confirming commands" note="Your PIN stays on this phone.">
      <ValueRow {...PIN_ROWS[state.status]} isDisabled={!isOnline} onPress={sheet.open} />
      {state.status === 'ready' && state.biometricMethod && (
        <SwitchRow
          label={`Use ${state.biometricMethod.name}`}
          description="Turn it off on a shared phone"
          value={state.isBiometricsEnabled}
          onChange={changeBiometrics}
        />
      )}
      <BottomSheet isOpen={sheet.isOpen} title={PIN_ROWS[state.status].label} onClose={sheet.close}>
        <PinSetupSteps status={state.status} onSaved={handleSaved} />
      </BottomSheet>
    </RowGroup>
  );
}
