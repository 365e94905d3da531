import { useState, type ReactNode } from 'react';
import { Icon, type IconName } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { getRowLabel, RowContent } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';

interface ExpandableGroupProps {
  title: string;
  caption: string;
  icon: IconName;
  children: ReactNode;
}

/** A card whose first row shows and hides the other rows. */
export function ExpandableGroup({ children, ...heading }: ExpandableGroupProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListGroup>
      <Touchable
        accessibilityLabel={getRowLabel(heading)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...heading}
          color="textMuted"
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={13} />}
        />
      </Touchable>
      {isExpanded && children}
    </ListGroup>
  );
}
