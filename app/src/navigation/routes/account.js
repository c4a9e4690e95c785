// SLOT(account)
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen.jsx';

export const signedOutScreens = {Welcome: WelcomeScreen};
export const onboardingScreens = {};
export const accountScreens = {};
