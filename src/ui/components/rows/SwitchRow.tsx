import type { ReactElement } from 'react';

import { useIsDisabled } from '../basics/Fieldset';
import { Touchable } from '../basics/Touchable';
import { ToggleTrack, type ToggleProps } from '../inputs/Toggle';
import { Row, type RowMessages } from './Row';
import { RowContent, type RowLabelProps } from './RowContent';

export type SwitchRowProps = ToggleProps & RowLabelProps & RowMessages;

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  error,
  hint,
  ...labelProps
}: SwitchRowProps): ReactElement {
  return (
    <Row isPadded={false} error={error} hint={hint}>
      <Touchable
        role="switch"
        feedback="highlight"
        aria-label={labelProps.label}
        accessibilityHint={labelProps.description}
        aria-checked={value}
        isDisabled={useIsDisabled(isDisabled)}
        onPress={() => {
          onChange(!value);
        }}
      >
        <RowContent {...labelProps}>
          <ToggleTrack isOn={value} />
        </RowContent>
      </Touchable>
    </Row>
  );
}
