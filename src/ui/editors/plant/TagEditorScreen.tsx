import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDevice, useTag } from '../../../app';
import { getTagProfile } from '../../../app/plant/driverProfiles';
import { createTagFormSchema, createTagFormValues, createTagInput } from '../../../app/plant/tagForm';
import { selectTagFields } from '../../../app/plant/tagFields';
import { useEditedObject } from '../../../app/plant/useEditedObject';
import { createTag, deleteTag, updateTag, type Device, type Tag } from '../../../protocol/generated';
import { AdvancedGroup, FormChoiceRow, FormInputRow, RowGroup } from '../../components';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes';
import { hasOptionError, OptionRows } from './OptionRows';
import { PlantEditorFrame } from './PlantEditorFrame';
import { TagControlRows } from './TagControlRows';
import { TestReadPanel } from './TestReadPanel';
import { UnavailablePage } from './UnavailablePage';

const DATA_TYPE_CHOICES = [
  { value: 'number', label: 'Number' },
  { value: 'bool', label: 'On/off' },
];

interface TagFormProps {
  readonly device: Device;
  readonly tag: Tag | undefined;
  readonly onLoadLatest: () => void;
}

function TagForm({ device, tag, onLoadLatest }: TagFormProps): ReactElement {
  const navigation = useRootNavigation();
  const profile = getTagProfile(device);
  const form = useForm({
    resolver: zodResolver(createTagFormSchema(profile)),
    defaultValues: createTagFormValues(profile, tag),
  });
  const { control } = form;
  const [dataType, isControl, options] = useWatch({ control, name: ['dataType', 'isControl', 'options'] });
  const fields = selectTagFields(profile, { dataType, isControl, options });
  const advancedFields = [...fields.read, ...fields.display].filter((field) => field.isAdvanced);

  return (
    <PlantEditorFrame
      objectName="Tag"
      title={tag ? 'Edit tag' : 'New tag'}
      subtitle={device.name}
      form={form}
      isNew={!tag}
      sendRequest={(client, values) => {
        const body = createTagInput(profile, values);
        return tag
          ? updateTag({ client, path: { tagId: tag.id }, body: { ...body, version: tag.version } })
          : createTag({ client, path: { deviceId: device.id }, body });
      }}
      onLoadLatest={onLoadLatest}
      deletion={
        tag && {
          name: tag.name,
          consequence:
            'It is no longer read, its alarms stop and it leaves the dashboard. Past alarms and the audit log remain. This can’t be undone.',
          sendRequest: (client) => deleteTag({ client, path: { tagId: tag.id } }),
          onDeleted: () => navigation.popTo('Site', { siteId: device.siteId }),
        }
      }
    >
      <RowGroup>
        <FormInputRow control={control} name="name" label="Name" placeholder="e.g. Outlet pressure" />
        <FormChoiceRow control={control} name="dataType" label="Type" options={DATA_TYPE_CHOICES} />
        {dataType === 'number' && (
          <FormInputRow control={control} name="unit" label="Unit" kind="code" placeholder="e.g. bar" />
        )}
      </RowGroup>
      <RowGroup title="Reading">
        <FormInputRow control={control} name="address" kind="code" {...profile.address} />
        <OptionRows control={control} fields={fields.read.filter((field) => !field.isAdvanced)} />
      </RowGroup>
      <TestReadPanel form={form} profile={profile} deviceId={device.id} />
      <TagControlRows
        control={control}
        fields={fields.control}
        sectionId={device.sectionId}
        tagId={tag?.id}
      />
      <AdvancedGroup hasError={hasOptionError(form.formState.errors, advancedFields)}>
        <OptionRows control={control} fields={advancedFields} />
      </AdvancedGroup>
    </PlantEditorFrame>
  );
}

export function TagEditorScreen({ route }: RootScreenProps<'TagEditor'>): ReactElement {
  const { deviceId, tagId } = route.params;
  const device = useDevice(deviceId);
  const { original, loadLatest } = useEditedObject(useTag(tagId));
  if (!device) return <UnavailablePage objectName="Device" cause="missing" />;
  if (tagId !== undefined && !original) return <UnavailablePage objectName="Tag" cause="missing" />;
  if (!device.permissions.canConfigure) return <UnavailablePage objectName="Tag" cause="notPermitted" />;
  return <TagForm key={original?.version} device={device} tag={original} onLoadLatest={loadLatest} />;
}
