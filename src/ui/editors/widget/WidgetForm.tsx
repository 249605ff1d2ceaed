import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useConnection, useServices, useSiteState } from '../../../app';
import {
  createWidgetFormValues,
  createWidgetInput,
  mapWidgetFieldErrors,
  MAX_TITLE_LENGTH,
  SELECTABLE_DATA_TYPES,
  WIDGET_TYPE_LABELS,
  widgetFormSchema,
  type WidgetFormValues,
} from '../../../app/dashboard/widgetForm';
import { useWidgetDeletion, useWidgetSave } from '../../../app/dashboard/widgetMutations';
import { ApiRefusalError, getErrorMessage } from '../../../protocol/apiErrors';
import type { Widget, WidgetType } from '../../../protocol/generated';
import {
  Banner,
  DeleteRow,
  ErrorText,
  Fieldset,
  FormInputRow,
  PageFrame,
  RowGroup,
  setFieldErrors,
  showToast,
  TextLink,
  useDiscardGuard,
} from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { TagPickerRow } from '../../tags/TagPicker';
import { getDeletionTexts } from '../dashboard/widgetTexts';
import { StagesField } from './StagesField';
import { WidgetPreview } from './WidgetPreview';

interface WidgetFormProps {
  readonly type: WidgetType;
  /** The version that is being edited. Undefined for a new widget. */
  readonly widget: Widget | undefined;
  readonly onReload: () => void;
  readonly onClose: () => void;
}

export function WidgetForm({ type, widget, onReload, onClose }: WidgetFormProps): ReactElement {
  const { haptics } = useServices().adapters;
  const { isOnline } = useConnection();
  const tagsById = useSiteState((state) => state.tagsById);
  const save = useWidgetSave(widget);
  const deletion = useWidgetDeletion();
  const form = useForm({
    resolver: zodResolver(widgetFormSchema),
    defaultValues: createWidgetFormValues(type, widget),
  });
  const { control, formState } = form;
  const { errors } = formState;
  const [title, tagId, stages] = useWatch({ control, name: ['title', 'tagId', 'stages'] });
  const { discardSheet, allowRemoval } = useDiscardGuard(formState.isDirty);
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const hasConflict = save.error instanceof ApiRefusalError && save.error.code === 'versionConflict';

  const closeWithToast = (message: string): void => {
    haptics.signalSuccess();
    showToast(message);
    allowRemoval();
    onClose();
  };
  const showSaveError = (error: Error): void => {
    haptics.signalFailure();
    const isOnField = setFieldErrors(form, error, mapWidgetFieldErrors);
    if (!isOnField) form.setError('root', { message: getErrorMessage(error) });
  };
  const saveValues = (values: WidgetFormValues): void => {
    save.mutate(createWidgetInput(values), {
      onSuccess: () => closeWithToast('Widget saved'),
      onError: showSaveError,
    });
  };
  const selectTag = (selectedTagId: string): void => {
    // The title follows the tag until the user has written their own.
    if (title === '' || title === tagsById.get(tagId)?.name)
      form.setValue('title', tagsById.get(selectedTagId)?.name ?? '', changeOptions);
    form.setValue('tagId', selectedTagId, changeOptions);
  };

  return (
    <PageFrame
      title={widget ? 'Edit widget' : 'New widget'}
      subtitle={WIDGET_TYPE_LABELS[type]}
      onBack={onClose}
      actions={
        <TextLink
          label="Save"
          isBusy={save.isPending}
          isDisabled={!isOnline || (widget !== undefined && !formState.isDirty)}
          onPress={() => void form.handleSubmit(saveValues)()}
        />
      }
      banner={<OfflineBanner />}
    >
      {hasConflict && (
        <Banner
          tone="neutral"
          message="Someone else changed this widget. Reload to see their version."
          action={{ label: 'Reload', onPress: onReload }}
        />
      )}
      {!hasConflict && errors.root?.message !== undefined && (
        <ErrorText message={errors.root.message} hasIcon />
      )}
      <Fieldset isDisabled={!isOnline}>
        <RowGroup>
          {type !== 'flow' && (
            <TagPickerRow
              label="Tag"
              dataType={SELECTABLE_DATA_TYPES[type]}
              value={tagId}
              error={errors.tagId?.message}
              onChange={selectTag}
            />
          )}
          <FormInputRow control={control} name="title" label="Title" maxLength={MAX_TITLE_LENGTH} />
        </RowGroup>
        <WidgetPreview type={type} title={title} tagId={tagId} stages={stages} />
        {type === 'flow' && (
          <StagesField
            stages={stages}
            error={errors.stages?.message}
            onChange={(value) => form.setValue('stages', value, changeOptions)}
          />
        )}
        {widget && (
          <DeleteRow
            {...getDeletionTexts(widget)}
            label="Delete widget"
            isBusy={deletion.isPending}
            error={deletion.error ? getErrorMessage(deletion.error) : undefined}
            onConfirm={() =>
              deletion.mutate(widget.id, { onSuccess: () => closeWithToast('Widget deleted') })
            }
          />
        )}
      </Fieldset>
      {discardSheet}
    </PageFrame>
  );
}
