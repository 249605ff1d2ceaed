import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

const DisabledContext = createContext(false);

interface FieldsetProps {
  readonly isDisabled: boolean;
  readonly children: ReactNode;
}

/** Disables every input, choice, switch, raised button and delete row inside it. Adds no layout. */
export function Fieldset({ isDisabled, children }: FieldsetProps): ReactElement {
  return <DisabledContext value={useIsDisabled(isDisabled)}>{children}</DisabledContext>;
}

export function useIsDisabled(isDisabled = false): boolean {
  return useContext(DisabledContext) || isDisabled;
}
