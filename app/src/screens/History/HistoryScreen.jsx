// SLOT(sources)
import {Screen} from '../../components/index.js';

export function HistoryScreen() {
  return <Screen />;
}
