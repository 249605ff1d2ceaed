import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useConnection } from '../../../app';
import { getErrorMessage } from '../../../protocol/apiErrors';
import type { Account } from '../../../protocol/generated';
import {
  DeleteRow,
  ErrorText,
  Fieldset,
  MessageView,
  PageFrame,
  showToast,
  TextLink,
  useDiscardGuard,
} from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { useRootNavigation } from '../../navigation/routes';

interface Removal extends Pick<
  ComponentProps<typeof DeleteRow>,
  'label' | 'title' | 'message' | 'confirmLabel'
> {
  readonly sendRequest: () => Promise<unknown>;
}

interface PersonEditorFrameProps {
  readonly account: Account;
  readonly form: {
    readonly submit: (onSuccess: () => void) => void;
    readonly isDirty: boolean;
    readonly isSubmitting: boolean;
    readonly errorMessage: string | undefined;
  };
  readonly isReadOnly?: boolean;
  readonly removal?: Removal;
  readonly children: ReactNode;
}

/** The header, Save, discard question and removal row that the two role editors share. */
export function PersonEditorFrame({
  account,
  form,
  isReadOnly = false,
  removal,
  children,
}: PersonEditorFrameProps): ReactElement {
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const { discardSheet, allowRemoval } = useDiscardGuard(form.isDirty);
  const removeMutation = useMutation({ mutationFn: ({ sendRequest }: Removal) => sendRequest() });
  const closeWithToast = (message: string): void => {
    showToast(message);
    allowRemoval();
    navigation.goBack();
  };

  return (
    <PageFrame
      title={account.displayName}
      subtitle={account.email}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      actions={
        !isReadOnly && (
          <TextLink
            label="Save"
            isBusy={form.isSubmitting}
            isDisabled={!isOnline || !form.isDirty}
            onPress={() => form.submit(() => closeWithToast('Roles saved'))}
          />
        )
      }
    >
      {form.errorMessage !== undefined && <ErrorText hasIcon message={form.errorMessage} />}
      <Fieldset isDisabled={!isOnline || isReadOnly}>
        {children}
        {removal && (
          <DeleteRow
            label={removal.label}
            title={removal.title}
            message={removal.message}
            confirmLabel={removal.confirmLabel}
            isBusy={removeMutation.isPending}
            error={removeMutation.error ? getErrorMessage(removeMutation.error) : undefined}
            onConfirm={() =>
              removeMutation.mutate(removal, {
                onSuccess: () => closeWithToast(`${account.displayName} was removed`),
              })
            }
          />
        )}
      </Fieldset>
      {discardSheet}
    </PageFrame>
  );
}

interface PersonPlaceholderProps {
  readonly query: {
    readonly data: unknown;
    readonly error: unknown;
    readonly refetch: () => Promise<unknown>;
  };
}

/** Shown in place of an editor while its list is loading, or when the person is no longer in it. */
export function PersonPlaceholder({ query }: PersonPlaceholderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PageFrame title="Roles" onBack={() => navigation.goBack()}>
      {query.data ? (
        <MessageView
          kind="empty"
          title="This person has been removed"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <LoadingState error={query.error} onRetry={() => void query.refetch()} height={56} />
      )}
    </PageFrame>
  );
}
