import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Row } from './Row';
import { RowContent } from './RowContent';
import { RowGroup } from './RowGroup';

interface AdvancedGroupProps {
  /** Rows. */
  readonly children: ReactNode;
  readonly title?: string;
  /** Expands the group, so that the error of a field inside it is visible. */
  readonly hasError?: boolean;
}

export function AdvancedGroup({
  children,
  title = 'Advanced',
  hasError = false,
}: AdvancedGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // Stored as state, so that the group stays expanded while the user corrects the field.
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <RowGroup>
      <Row isPadded={false}>
        <Touchable
          feedback="highlight"
          aria-expanded={isExpanded}
          onPress={() => {
            setIsExpanded(!isExpanded);
          }}
        >
          <RowContent label={title}>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
          </RowContent>
        </Touchable>
      </Row>
      {isExpanded && children}
    </RowGroup>
  );
}
