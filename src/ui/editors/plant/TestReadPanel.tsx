import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TagProfile } from '../../../app/plant/driverProfiles';
import { createTagInput, createTestReadBody, type TagFormValues } from '../../../app/plant/tagForm';
import { useTestRead } from '../../../app/plant/useDeviceTests';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { TestRead } from '../../../protocol/generated';
import { BottomSheet, ErrorText, RaisedButton, setFieldErrors } from '../../components';
import { TestReadResult } from './TestReadResult';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface TestReadPanelProps {
  readonly form: UseFormReturn<TagFormValues>;
  readonly profile: TagProfile;
  readonly deviceId: string;
}

interface TestReadSheetProps extends Omit<TestReadPanelProps, 'deviceId'> {
  readonly result: TestRead;
  readonly onClose: () => void;
}

function TestReadSheet({ form, profile, result, onClose }: TestReadSheetProps): ReactElement {
  const {
    dataType,
    address,
    unit = '',
    kind = 'measure',
    options = {},
  } = createTagInput(profile, form.getValues());
  return (
    <BottomSheet isOpen title="Test read" subtitle={address ?? undefined} onClose={onClose}>
      <TestReadResult
        result={result}
        tag={{ dataType, unit, kind, options }}
        onChooseDecoding={({ rawType, byteOrder }) => {
          form.setValue('options.rawType', rawType, EDIT_OPTIONS);
          form.setValue('options.byteOrder', byteOrder, EDIT_OPTIONS);
          onClose();
        }}
        onChooseMessageField={(path) => {
          if (profile.messageFieldTarget) form.setValue(profile.messageFieldTarget, path, EDIT_OPTIONS);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

export function TestReadPanel({ form, profile, deviceId }: TestReadPanelProps): ReactElement {
  const test = useTestRead(deviceId);
  const [failure, setFailure] = useState<string | null>(null);

  const runTest = async (): Promise<void> => {
    setFailure(null);
    if (!(await form.trigger(['address', 'options'], { shouldFocus: true }))) return;
    test.mutate(createTestReadBody(profile, form.getValues()), {
      onSuccess({ resolvedAddress }, { address }) {
        const isAddressUnchanged = form.getValues('address').trim() === address;
        if (resolvedAddress && isAddressUnchanged) form.setValue('address', resolvedAddress, EDIT_OPTIONS);
      },
      onError(error) {
        if (!setFieldErrors(form, error)) setFailure(getErrorMessage(error));
      },
    });
  };

  return (
    <>
      <RaisedButton
        label="Test read"
        variant="secondary"
        icon={ScanSearch}
        isBusy={test.isPending}
        onPress={() => void runTest()}
      />
      {failure !== null && <ErrorText hasIcon message={failure} />}
      {test.data && <TestReadSheet form={form} profile={profile} result={test.data} onClose={test.reset} />}
    </>
  );
}
