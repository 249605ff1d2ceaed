import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useState, type ReactElement } from 'react';
import { useConnection } from '../../../app';
import { usePlantMutation } from '../../../app/plant/usePlantMutation';
import { getErrorMessage } from '../../../protocol/apiErrors';
import { updateDevice, type Device } from '../../../protocol/generated';
import { RaisedButton, showToast } from '../../components';
import { TrustFingerprintSheet } from '../../editors/plant/TrustFingerprintSheet';

interface TrustCertificateButtonProps {
  readonly device: Device;
  readonly fingerprint: string;
}

export function TrustCertificateButton({ device, fingerprint }: TrustCertificateButtonProps): ReactElement {
  const { id: deviceId, name, protocol, address, options, version } = device;
  const { isOnline } = useConnection();
  // Fixed when the sheet opens: the user trusts what they compared, even if the server presents another meanwhile.
  const [shownFingerprint, setShownFingerprint] = useState<string | null>(null);
  const trust = usePlantMutation(
    (client, trustedFingerprint: string) =>
      updateDevice({
        client,
        path: { deviceId },
        body: { name, protocol, address, version, options: { ...options, trustedFingerprint } },
      }),
    () => {
      setShownFingerprint(null);
      showToast('Certificate trusted');
    },
  );
  return (
    <>
      <RaisedButton
        label="Check the certificate"
        icon={ShieldQuestionMark}
        isDisabled={!isOnline}
        onPress={() => setShownFingerprint(fingerprint)}
      />
      {shownFingerprint !== null && (
        <TrustFingerprintSheet
          isOpen
          fingerprint={shownFingerprint}
          hasChanged={
            options.trustedFingerprint !== undefined && options.trustedFingerprint !== shownFingerprint
          }
          isBusy={trust.isPending}
          isConfirmDisabled={!isOnline}
          error={trust.error ? getErrorMessage(trust.error) : undefined}
          onConfirm={() => trust.mutate(shownFingerprint)}
          onCancel={() => setShownFingerprint(null)}
        />
      )}
    </>
  );
}
