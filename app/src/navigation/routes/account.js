import {OnboardingImportScreen} from '../../screens/Onboarding/OnboardingImportScreen.jsx';
import {OnboardingScreen} from '../../screens/Onboarding/OnboardingScreen.jsx';
import {OnboardingSourcesScreen} from '../../screens/Onboarding/OnboardingSourcesScreen.jsx';
import {RankingScreen} from '../../screens/Ranking/RankingScreen.jsx';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen.jsx';
import {SubscriptionScreen} from '../../screens/Subscription/SubscriptionScreen.jsx';
import {MagicLinkSentScreen} from '../../screens/Welcome/MagicLinkSentScreen.jsx';
import {SignInScreen} from '../../screens/Welcome/SignInScreen.jsx';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen.jsx';

export const signedOutScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  MagicLinkSent: MagicLinkSentScreen,
};
export const onboardingScreens = {
  Onboarding: OnboardingScreen,
  OnboardingSources: OnboardingSourcesScreen,
  OnboardingImport: OnboardingImportScreen,
};
export const accountScreens = {
  Settings: SettingsScreen,
  Subscription: SubscriptionScreen,
  Ranking: RankingScreen,
};
