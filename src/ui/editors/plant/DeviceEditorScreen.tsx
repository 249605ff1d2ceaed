import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useDevice, useSection } from '../../../app';
import { formatCount } from '../../../app/formatting';
import {
  canKeepCredentials,
  createConnectionSettings,
  createDeviceFormValues,
  deviceFormSchema,
  type DeviceFormValues,
} from '../../../app/plant/deviceForm';
import { DRIVER_NAMES, DRIVER_PROFILES } from '../../../app/plant/driverProfiles';
import { useEditedObject } from '../../../app/plant/useEditedObject';
import {
  createDevice,
  deleteDevice,
  updateDevice,
  type Device,
  type Section,
} from '../../../protocol/generated';
import { AdvancedGroup, FormChoiceRow, FormInputRow, FormSwitchRow, RowGroup } from '../../components';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { ConnectionTestPanel } from './ConnectionTestPanel';
import { hasOptionError, OptionRows } from './OptionRows';
import { PlantEditorFrame } from './PlantEditorFrame';
import { UnavailablePage } from './UnavailablePage';

const DRIVER_CHOICES = DRIVER_NAMES.map((value) => {
  const { label, description } = DRIVER_PROFILES[value];
  return { value, label, description };
});

interface CredentialRowsProps {
  readonly control: Control<DeviceFormValues>;
  readonly device: Device | undefined;
}

function CredentialRows({ control, device }: CredentialRowsProps): ReactElement {
  const [driver, address, keepsCredentials] = useWatch({
    control,
    name: ['driver', 'address', 'keepsCredentials'],
  });
  const canKeep = canKeepCredentials({ driver, address }, device);
  const isErased = device?.hasCredentials === true && !canKeep;
  const note = isErased
    ? 'The saved sign-in is erased when the address changes. Enter it again.'
    : 'Leave these empty if none is needed.';
  const isKept = canKeep && keepsCredentials;
  return (
    <RowGroup title="Sign-in" note={isKept ? undefined : note}>
      {canKeep && (
        <FormSwitchRow
          control={control}
          name="keepsCredentials"
          label="Keep the saved sign-in"
          description="It is stored encrypted and never shown."
        />
      )}
      {!isKept && (
        <>
          <FormInputRow control={control} name="username" label="User name" kind="code" autoComplete="off" />
          <FormInputRow
            control={control}
            name="password"
            label="Password"
            kind="password"
            autoComplete="off"
          />
        </>
      )}
    </RowGroup>
  );
}

interface DeviceFormProps {
  readonly section: Section;
  readonly device: Device | undefined;
  readonly onLoadLatest: () => void;
}

function describeDeletion({ tagCount }: Device): string {
  const tags = tagCount > 0 ? `, its ${formatCount(tagCount, 'tag')} deleted` : '';
  return `It is disconnected${tags} and its alarms stop. Past alarms and the audit log remain. This can’t be undone.`;
}

function DeviceForm({ section, device, onLoadLatest }: DeviceFormProps): ReactElement {
  const navigation = useRootNavigation();
  const { id: sectionId, siteId } = section;
  const form = useForm({
    resolver: zodResolver(deviceFormSchema),
    defaultValues: createDeviceFormValues(device),
  });
  const { control } = form;
  const profile = DRIVER_PROFILES[useWatch({ control, name: 'driver' })];
  const advancedFields = profile.deviceFields.filter((field) => field.isAdvanced);

  return (
    <PlantEditorFrame
      objectName="Device"
      title={device ? 'Edit device' : 'New device'}
      subtitle={section.name}
      form={form}
      isNew={!device}
      sendRequest={(client, values) => {
        const body = { name: values.name, ...createConnectionSettings(values, device) };
        return device
          ? updateDevice({
              client,
              path: { deviceId: device.id },
              body: { ...body, version: device.version },
            })
          : createDevice({ client, path: { sectionId }, body });
      }}
      onSaved={device ? undefined : ({ id }) => navigation.replace('DeviceDetail', { siteId, deviceId: id })}
      onLoadLatest={onLoadLatest}
      footer={
        !profile.hasGatewayKey && <ConnectionTestPanel form={form} sectionId={sectionId} device={device} />
      }
      deletion={
        device && {
          name: device.name,
          consequence: describeDeletion(device),
          sendRequest: (client) => deleteDevice({ client, path: { deviceId: device.id } }),
          onDeleted: () => navigation.popTo('Site', { siteId }),
        }
      }
    >
      <RowGroup>
        <FormInputRow control={control} name="name" label="Name" placeholder="e.g. Pump PLC" />
        <FormChoiceRow control={control} name="driver" label="Protocol" options={DRIVER_CHOICES} />
        <FormInputRow
          control={control}
          name="address"
          kind={profile.hasGatewayKey ? 'text' : 'url'}
          {...profile.address}
        />
        <OptionRows control={control} fields={profile.deviceFields.filter((field) => !field.isAdvanced)} />
      </RowGroup>
      {profile.hasCredentials && <CredentialRows control={control} device={device} />}
      <AdvancedGroup hasError={hasOptionError(form.formState.errors, advancedFields)}>
        <OptionRows control={control} fields={advancedFields} />
      </AdvancedGroup>
    </PlantEditorFrame>
  );
}

export function DeviceEditorScreen({ route }: RootScreenProps<'DeviceEditor'>): ReactElement {
  const { sectionId, deviceId } = route.params;
  const section = useSection(sectionId);
  const { original, loadLatest } = useEditedObject(useDevice(deviceId));
  if (!section) return <UnavailablePage objectName="Section" cause="missing" />;
  if (deviceId !== undefined && !original) return <UnavailablePage objectName="Device" cause="missing" />;
  if (!section.permissions.canConfigure) return <UnavailablePage objectName="Device" cause="notPermitted" />;
  return <DeviceForm key={original?.version} section={section} device={original} onLoadLatest={loadLatest} />;
}
