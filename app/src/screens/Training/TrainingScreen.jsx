import {useActivePlan} from '../../data/training/useTraining.js';
import {ActivePlan} from './ActivePlan.jsx';
import {NoPlan} from './NoPlan.jsx';

export function TrainingScreen() {
  const {plan} = useActivePlan();
  return plan ? <ActivePlan key={plan.id} plan={plan} /> : <NoPlan />;
}
