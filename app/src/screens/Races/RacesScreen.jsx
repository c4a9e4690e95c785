// SLOT(races)
import {Screen} from '../../components/index.js';

export function RacesScreen() {
  return <Screen />;
}
