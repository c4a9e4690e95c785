// SLOT(training)
import {Screen} from '../../components/index.js';

export function TrainingScreen() {
  return <Screen />;
}
