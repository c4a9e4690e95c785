import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailConfirmationNotice} from '../../components/account/EmailConfirmationNotice.jsx';
import {PreferenceField} from '../../components/account/PreferenceField.jsx';
import {PrivacyPolicyLink} from '../../components/account/PrivacyPolicyLink.jsx';
import {
  Card,
  ListGroup,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  useAction,
  useErrorToast,
} from '../../components/index.js';
import {SourceConnections} from '../../components/sources/SourceConnections.jsx';
import {ReminderSettings} from '../../components/training/ReminderSettings.jsx';
import {useAccountActions} from '../../data/account/useAccount.js';
import {useIsBillingAvailable} from '../../data/billing/useBilling.js';
import {useSessionState} from '../../data/contexts.js';
import {useProfile, useUpdateProfile} from '../../data/profile/useProfile.js';
import {useSources} from '../../data/sources/useSources.js';
import {useDiagnosticLog} from '../../data/useDiagnosticLog.js';
import {BackupSection} from './BackupSection.jsx';
import {CreditsSheet} from './CreditsSheet.jsx';
import {PasswordSheet} from './PasswordSheet.jsx';
import {PersonalDetailsSheet} from './PersonalDetailsSheet.jsx';
import {SessionButtons} from './SessionButtons.jsx';

const SHEETS = {details: PersonalDetailsSheet, password: PasswordSheet, credits: CreditsSheet};

function SourcesSection() {
  const {t} = useTranslation();
  if (useSources().sources.length === 0) return null;
  return (
    <Section title={t('account.settings.sources')}>
      <SourceConnections />
    </Section>
  );
}

function CommunitySection() {
  const showErrorToast = useErrorToast();
  const {t} = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <Section title={t('account.settings.community')}>
      <ListGroup>
        <SwitchRow
          icon={Trophy}
          title={t('ranking.optIn.title')}
          subtitle={t('ranking.optIn.description')}
          isOn={useProfile().rankingOptIn}
          onChange={rankingOptIn => updateProfile({rankingOptIn}).catch(showErrorToast)}
        />
      </ListGroup>
    </Section>
  );
}

/** `route.params.sheet` names the open sheet, as a key of SHEETS. */
export function SettingsScreen({navigation, route}) {
  const {t} = useTranslation();
  const account = useAccountActions();
  const {user} = useSessionState();
  const isBillingAvailable = useIsBillingAvailable();
  const [shareLog] = useAction(useDiagnosticLog().shareLog);
  const OpenSheet = SHEETS[route.params?.sheet];
  const setSheet = sheet => navigation.setParams({sheet});

  useEffect(() => {
    account.reloadAccount();
  }, [account]);

  // The session ends one render before the navigator is replaced.
  if (!user) return null;
  return (
    <Screen title={t('account.settings.title')}>
      <EmailConfirmationNotice />
      <Section title={t('account.settings.display')}>
        <Card>
          <PreferenceField name="theme" />
          <PreferenceField name="units" />
        </Card>
      </Section>
      <SourcesSection />
      <Section title={t('account.settings.notifications')}>
        <ReminderSettings />
      </Section>
      <CommunitySection />
      <BackupSection />
      <Section title={t('account.settings.account')}>
        <ListGroup>
          <ListRow icon={Mail} title={t('account.email')} subtitle={user.email} />
          <ListRow
            icon={UserRound}
            title={t('account.details.title')}
            onPress={() => setSheet('details')}
          />
          <ListRow
            icon={KeyRound}
            title={t('account.password.set')}
            onPress={() => setSheet('password')}
          />
          {isBillingAvailable && (
            <ListRow
              icon={Heart}
              title={t('account.subscription.title')}
              onPress={() => navigation.navigate('Subscription')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('account.settings.about')}>
        <ListGroup>
          <ListRow
            icon={Info}
            title={t('account.credits.title')}
            onPress={() => setSheet('credits')}
          />
          <ListRow
            icon={FileText}
            title={t('account.diagnostics.title')}
            subtitle={t('account.diagnostics.description')}
            onPress={shareLog}
          />
        </ListGroup>
      </Section>
      <SessionButtons user={user} />
      <PrivacyPolicyLink />
      {OpenSheet && <OpenSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}
