import CircleCheck from 'lucide-react-native/icons/circle-check';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { createConnectionSettings, type DeviceFormValues } from '../../../app/plant/deviceForm';
import { useConnectionTest } from '../../../app/plant/useDeviceTests';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Device } from '../../../protocol/generated';
import { Banner, ErrorText, RaisedButton, setFieldErrors, useDisclosure } from '../../components';
import { TrustFingerprintSheet } from './TrustFingerprintSheet';

interface ConnectionTestPanelProps {
  readonly form: UseFormReturn<DeviceFormValues>;
  readonly sectionId: string;
  readonly device: Device | undefined;
}

export function ConnectionTestPanel({ form, sectionId, device }: ConnectionTestPanelProps): ReactElement {
  const test = useConnectionTest(sectionId, device?.id);
  const trustSheet = useDisclosure();
  const settings = useWatch({
    control: form.control,
    compute: (values) => createConnectionSettings(values, device),
  });

  const runTest = async (): Promise<void> => {
    if (!(await form.trigger(['address', 'username', 'options'], { shouldFocus: true }))) return;
    test.mutate(createConnectionSettings(form.getValues(), device), {
      onError: (error) => setFieldErrors(form, error),
    });
  };

  // A result says nothing about settings that were edited since.
  const isCurrent = JSON.stringify(test.variables) === JSON.stringify(settings);
  const result = isCurrent ? test.data : undefined;
  const failure = isCurrent && test.error ? getErrorMessage(test.error) : result?.cause;
  const fingerprint = result?.untrustedFingerprint;

  return (
    <>
      {result?.isConnected && (
        <Banner tone="neutral" icon={CircleCheck} title="Connected" message="The device answered." />
      )}
      {failure !== undefined && <ErrorText hasIcon message={failure} />}
      {fingerprint !== undefined && (
        <>
          <RaisedButton label="Check the certificate" onPress={trustSheet.open} />
          <TrustFingerprintSheet
            isOpen={trustSheet.isOpen}
            fingerprint={fingerprint}
            hasChanged={Boolean(settings.options?.trustedFingerprint)}
            onCancel={trustSheet.close}
            onConfirm={() => {
              trustSheet.close();
              form.setValue('options.trustedFingerprint', fingerprint, { shouldDirty: true });
              void runTest();
            }}
          />
        </>
      )}
      <RaisedButton
        label="Test connection"
        variant="secondary"
        icon={PlugZap}
        isBusy={test.isPending}
        onPress={() => void runTest()}
      />
    </>
  );
}
