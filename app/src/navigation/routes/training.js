import {PlanSetupScreen} from '../../screens/PlanSetup/PlanSetupScreen.jsx';

export const trainingScreens = {PlanSetup: PlanSetupScreen};
