import { useCallback, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import type { SqlReader } from '../../db/database';
import { getPlanOffer } from '../../db/plan/planQueries';
import { formatCount } from '../../domain/common/text';
import { createPlanSchema, toPlanFields, type Plan } from '../../domain/plan/planForm';
import type { PlanOffer } from '../../domain/plan/planOffer';
import { useToday } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { addPlan } from '../../services/plan/planService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { StackHeader } from '../common/StackHeader';
import { LastServiceCard } from './LastServiceCard';
import type { PlanControl } from './planControl';
import { RenewalRow } from './RenewalRow';
import { ServiceRow } from './ServiceRow';

const TITLE = 'Maintenance plan';
// Includes every preselected job, and leaves room for the renewals on the first screen.
const COLLAPSED_JOB_COUNT = 3;

interface SectionProps {
  control: PlanControl;
  offer: PlanOffer;
}

function ServiceSection({ control, offer }: SectionProps): ReactNode {
  const presets = offer.presets.filter(({ renewal }) => !renewal);
  const [isExpanded, setIsExpanded] = useState(!presets.some(({ isPreselected }) => isPreselected));
  const visiblePresets = isExpanded ? presets : presets.slice(0, COLLAPSED_JOB_COUNT);
  const hiddenCount = presets.length - visiblePresets.length;
  const unit = offer.vehicle.odometerUnit;
  if (presets.length === 0) return null;

  return (
    <>
      <LastServiceCard control={control} unit={unit} />
      <SectionHeader title="Service" trailing={<AppText variant="label">Last done</AppText>} />
      <ListGroup>
        {visiblePresets.map((preset) => (
          <ServiceRow key={preset.id} control={control} preset={preset} unit={unit} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            isPadded
            label={formatCount(hiddenCount, 'more job')}
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}

function RenewalSection({ control, offer }: SectionProps): ReactNode {
  const presets = offer.presets.filter(({ renewal }) => renewal);
  if (presets.length === 0) return null;
  return (
    <>
      <SectionHeader title="Renewals" trailing={<AppText variant="label">Next due</AppText>} />
      <ListGroup>
        {presets.map((preset) => (
          <RenewalRow key={preset.id} control={control} preset={preset} />
        ))}
      </ListGroup>
    </>
  );
}

function PlanForm({ offer }: { offer: PlanOffer }): ReactNode {
  const { vehicle, presets, coveredTitles } = offer;
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { formatDistance, formatOdometer } = useFormatter();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(createPlanSchema(offer, useToday()), toPlanFields(offer));
  const selectedCount = useWatch({
    control: form.control,
    name: 'rows',
    compute: (rows) => presets.filter(({ id }) => rows[id]?.isSelected).length,
  });

  async function confirmOdometer(odometer: number): Promise<boolean> {
    if (vehicle.odometer === null || Math.round(odometer) <= Math.round(vehicle.odometer)) return true;
    return requestConfirmation({
      title: `Is ${formatDistance(odometer, vehicle.odometerUnit)} right?`,
      message: `${vehicle.nickname} last read only ${formatOdometer(vehicle)}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Correct it',
    });
  }

  async function submitPlan({ reminders, maxTypedOdometer }: Plan): Promise<FormOutcome> {
    if (reminders.length === 0) return 'done';
    if (!(await confirmOdometer(maxTypedOdometer))) return 'cancelled';
    await addPlan(services, vehicle.id, reminders);
    showSuccess(`${formatCount(reminders.length, 'reminder')} added`);
    return 'done';
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={vehicle.nickname}
      form={form}
      submitLabel={selectedCount === 0 ? 'Not now' : `Add ${formatCount(selectedCount, 'reminder')}`}
      onSubmit={submitPlan}
    >
      <ServiceSection control={form.control} offer={offer} />
      <RenewalSection control={form.control} offer={offer} />
      {coveredTitles.length > 0 && (
        <Footnote
          icon="check"
          color="success"
          text={`Already in your reminders: ${coveredTitles.join(', ')}.`}
        />
      )}
      <Footnote text="These are typical intervals. You can edit each reminder, and your owner’s manual comes first." />
    </FormScreen>
  );
}

function CompletePlan({ offer: { vehicle } }: { offer: PlanOffer }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title={TITLE} subtitle={vehicle.nickname} isModal />}>
      <EmptyState
        icon="check"
        color="success"
        title="The plan is complete"
        message="Every usual job and renewal already has a reminder."
        action={{
          label: 'Add your own',
          icon: 'plus',
          onPress: () => navigation.replace('ReminderForm', { vehicleId: vehicle.id }),
        }}
      />
    </Screen>
  );
}

export function MaintenancePlanScreen({ route }: ScreenProps<'MaintenancePlan'>): ReactNode {
  const { vehicleId } = route.params;
  const loadData = useCallback((sql: SqlReader) => getPlanOffer(sql, vehicleId), [vehicleId]);
  return (
    <FormLoader loadData={loadData}>
      {(offer) => (offer.presets.length > 0 ? <PlanForm offer={offer} /> : <CompletePlan offer={offer} />)}
    </FormLoader>
  );
}
