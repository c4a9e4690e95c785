// SLOT(results)
import {Screen} from '../../components/index.js';

export function RunnerProfileScreen() {
  return <Screen />;
}
