import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../../protocol/createApiClient';
import {
  buildDashboard,
  createWidget,
  deleteWidget,
  moveWidget,
  updateWidget,
  type Widget,
  type WidgetInput,
  type WidgetMove,
} from '../../protocol/generated';
import { useSite } from '../site/siteHooks';
import { useServices } from '../useServices';

type DashboardMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** Reloads after a failure too: a conflict means that the cache is outdated, and a lost response may have succeeded. */
function useDashboardMutation<Variables>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<unknown>,
): DashboardMutation<Variables> {
  const { apiClient, siteCache } = useServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: () => siteCache.reloadDashboard(),
    onError: () => void siteCache.reloadDashboard(),
  });
}

export function useDashboardBuild(): DashboardMutation<void> {
  const siteId = useSite().id;
  return useDashboardMutation<void>((client) => buildDashboard({ client, path: { siteId } }));
}

/** Creates a widget, or updates the given version of `widget`. */
export function useWidgetSave(widget: Widget | undefined): DashboardMutation<WidgetInput> {
  const siteId = useSite().id;
  return useDashboardMutation((client, input) =>
    widget
      ? updateWidget({ client, path: { widgetId: widget.id }, body: { ...input, version: widget.version } })
      : createWidget({ client, path: { siteId }, body: input }),
  );
}

export function useWidgetMove(): DashboardMutation<WidgetMove & { readonly widgetId: string }> {
  return useDashboardMutation((client, { widgetId, ...body }) =>
    moveWidget({ client, path: { widgetId }, body }),
  );
}

/** The variable is the widget's id. */
export function useWidgetDeletion(): DashboardMutation<string> {
  return useDashboardMutation((client, widgetId) => deleteWidget({ client, path: { widgetId } }));
}
