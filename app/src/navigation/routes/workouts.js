import {LiveRunScreen} from '../../screens/LiveWorkout/LiveRunScreen.jsx';
import {LiveStrengthScreen} from '../../screens/LiveWorkout/LiveStrengthScreen.jsx';

export const workoutsScreens = {LiveRun: LiveRunScreen, LiveStrength: LiveStrengthScreen};
