import type { Control } from 'react-hook-form';
import type { Plan, PlanFields } from '../../domain/plan/planForm';

export type PlanControl = Control<PlanFields, unknown, Plan>;
