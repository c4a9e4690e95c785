// SLOT(account)
import {Screen} from '../../components/index.js';

export function WelcomeScreen() {
  return <Screen />;
}
