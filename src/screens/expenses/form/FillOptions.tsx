import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField } from '../../../components/form/SwitchField';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { capitalizeText, joinLabels } from '../../../domain/common/text';
import { isAdditive } from '../../../domain/fuel/energyType';
import { useUnarchivedVehicles } from '../../../hooks/useAppState';
import { getFuelTerms } from '../../fuel/fuelTerms';
import { FullTankField } from './FullTankField';
import type { ExpenseEditor } from './useExpenseForm';

interface FillOptionsProps {
  editor: ExpenseEditor;
  /** The fields that appear together with the less common switches. */
  children: ReactNode;
}

/** The switches of a fill. The less common ones are behind More until it is pressed, or one of them has a value. */
export function FillOptions({ editor, children }: FillOptionsProps): ReactNode {
  const { control } = editor.form;
  const hasSeveralVehicles = useUnarchivedVehicles().length > 1;
  const energyType = useWatch({ control, name: 'energyType' });
  const hasOptionalValue = useWatch({
    control,
    compute: (fields) =>
      fields.hasMissedFill ||
      fields.isFree ||
      fields.note !== '' ||
      fields.vehicleId !== editor.initialFields.vehicleId,
  });
  const [isExpanded, setIsExpanded] = useState(editor.initialFields.attachments.length > 0);
  // The fields must stay open after their value is removed.
  if (hasOptionalValue && !isExpanded) setIsExpanded(true);
  const { fillNoun } = getFuelTerms(energyType);
  const hasEconomy = !isAdditive(energyType);

  return (
    <>
      <ListGroup>
        {hasEconomy && <FullTankField editor={editor} />}
        {isExpanded && hasEconomy && (
          <SwitchField control={control} name="hasMissedFill" title={`I missed logging a ${fillNoun}`} />
        )}
        {isExpanded ? (
          <SwitchField control={control} name="isFree" title="Free" />
        ) : (
          <ListRow
            title="More"
            caption={capitalizeText(
              joinLabels([
                hasEconomy && `missed ${fillNoun}`,
                'free',
                hasSeveralVehicles && 'vehicle',
                'note',
                'receipt',
              ]),
            )}
            trailing={<Icon name="chevron-down" color="textMuted" size={13} />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {isExpanded && children}
    </>
  );
}
