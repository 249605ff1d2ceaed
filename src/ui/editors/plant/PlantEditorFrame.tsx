import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../../app';
import { usePlantMutation } from '../../../app/plant/usePlantMutation';
import { ApiNetworkError, ApiRefusalError, getErrorMessage } from '../../../protocol/apiErrors';
import type { ApiClient } from '../../../protocol/createApiClient';
import {
  DeleteRow,
  ErrorText,
  Fieldset,
  PageFrame,
  setFieldErrors,
  showToast,
  TextLink,
  useDiscardGuard,
} from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { useRootNavigation } from '../../navigation/routes';
import { colors, spacing } from '../../theme';

const CHECK_FIELDS_MESSAGE = 'Not saved. Check the marked fields.';

interface Deletion {
  /** The object's own name. */
  readonly name: string;
  readonly consequence: string;
  readonly sendRequest: (client: ApiClient) => Promise<unknown>;
  readonly onDeleted: () => void;
}

interface PlantEditorFrameProps<Values extends FieldValues, Result> {
  /** Capitalised, such as `Device`. */
  readonly objectName: string;
  readonly title: string;
  readonly subtitle?: string;
  readonly form: UseFormReturn<Values>;
  readonly sendRequest: (client: ApiClient, values: Values) => Promise<{ data: Result }>;
  /** Goes back by default. */
  readonly onSaved?: (result: Result) => void;
  /** Offered after another user's edit. */
  readonly onLoadLatest?: () => void;
  /** A new object can be submitted unchanged, which marks its required fields. */
  readonly isNew?: boolean;
  readonly isSaveDisabled?: boolean;
  readonly deletion?: Deletion;
  /** Stays visible below the form. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

function describeSaveError(error: Error): string {
  if (error instanceof ApiNetworkError) return `${getErrorMessage(error)} It may or may not have been saved.`;
  return `Not saved. ${getErrorMessage(error)}`;
}

/** What the plant’s editors share: Save, errors, Delete, offline and the discard question. */
export function PlantEditorFrame<Values extends FieldValues, Result>(
  props: PlantEditorFrameProps<Values, Result>,
): ReactElement {
  const { objectName, form, deletion, onLoadLatest } = props;
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const { onSaved = () => navigation.goBack() } = props;
  const { isDirty, errors, isSubmitted } = form.formState;
  const { discardSheet, allowRemoval } = useDiscardGuard(isDirty);
  const [unplacedError, setUnplacedError] = useState<Error | null>(null);

  const saving = usePlantMutation(props.sendRequest, ({ data }) => {
    allowRemoval();
    showToast(`${objectName} saved`);
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) onSaved(data);
  });
  const deleting = usePlantMutation(
    async (client) => deletion?.sendRequest(client),
    () => {
      allowRemoval();
      showToast(`${objectName} deleted`);
      deletion?.onDeleted();
    },
  );

  const showSaveError = (error: Error): void => {
    if (!setFieldErrors(form, error)) setUnplacedError(error);
  };
  const submitForm = (): void => {
    setUnplacedError(null);
    void form.handleSubmit((values) => saving.mutate(values, { onError: showSaveError }))();
  };

  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  const isConflict = unplacedError instanceof ApiRefusalError && unplacedError.code === 'versionConflict';
  const banner = (
    <>
      <OfflineBanner />
      {(unplacedError !== null || hasFieldErrors) && (
        <View style={styles.error}>
          <ErrorText
            hasIcon
            message={unplacedError ? describeSaveError(unplacedError) : CHECK_FIELDS_MESSAGE}
          />
          {isConflict && onLoadLatest && (
            <TextLink label="Discard my changes and reload" onPress={onLoadLatest} />
          )}
        </View>
      )}
    </>
  );

  return (
    <PageFrame
      title={props.title}
      subtitle={props.subtitle}
      onBack={() => navigation.goBack()}
      banner={banner}
      footer={props.footer && <Fieldset isDisabled={!isOnline || saving.isPending}>{props.footer}</Fieldset>}
      actions={
        <TextLink
          label="Save"
          isBusy={saving.isPending}
          isDisabled={!isOnline || !(isDirty || props.isNew) || props.isSaveDisabled}
          onPress={submitForm}
        />
      }
    >
      <Fieldset isDisabled={!isOnline || saving.isPending}>
        {props.children}
        {deletion && (
          <DeleteRow
            label={`Delete ${objectName.toLowerCase()}`}
            title={`Delete “${deletion.name}”?`}
            message={deletion.consequence}
            isBusy={deleting.isPending}
            error={deleting.error ? getErrorMessage(deleting.error) : undefined}
            onConfirm={() => deleting.mutate()}
          />
        )}
      </Fieldset>
      {discardSheet}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  error: { padding: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
});
