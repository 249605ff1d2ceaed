import type { ReactElement } from 'react';

import { ValueRow } from './ValueRow';

interface RetryRowProps {
  /** What could not be loaded. */
  readonly description: string;
  readonly onPress: () => void;
}

export function RetryRow(props: RetryRowProps): ReactElement {
  return <ValueRow {...props} label="Retry" labelColor="actionText" hasChevron={false} />;
}
