// SLOT(races)
import {Screen} from '../../components/index.js';

export function HomeScreen() {
  return <Screen />;
}
