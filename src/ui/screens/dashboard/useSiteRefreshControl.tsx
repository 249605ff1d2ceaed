import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSiteRefresh } from '../../../app/dashboard/useSiteRefresh';
import { getErrorMessage } from '../../../protocol/apiErrors';
import { showToast } from '../../components';
import { colors } from '../../theme';

export function useSiteRefreshControl(onRefreshStart?: () => void): ReactElement<RefreshControlProps> {
  const { isRefreshing, refresh } = useSiteRefresh();
  const refreshAndReport = async (): Promise<void> => {
    onRefreshStart?.();
    const error = await refresh();
    if (error) showToast(getErrorMessage(error), 'error');
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshAndReport()}
      tintColor={colors.label}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surfaceSelected}
    />
  );
}
