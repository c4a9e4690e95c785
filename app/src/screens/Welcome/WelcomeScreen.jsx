import RadioTower from 'lucide-react-native/icons/radio-tower';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {EraseRecordsButton} from '../../components/account/EraseRecordsButton.jsx';
import {PrivacyPolicyLink} from '../../components/account/PrivacyPolicyLink.jsx';
import {Button, Column, HeroCard, Icon, Notice, Row, Screen, Text} from '../../components/index.js';
import {useRecordTransfer} from '../../data/account/useAccount.js';
import {useSessionState} from '../../data/contexts.js';
import {useWaitingDelivery} from '../../data/incomingFiles/useIncomingFiles.js';
import {Masthead} from './Masthead.jsx';

const FEATURE_ICONS = {predict: Timer, plan: Route, share: RadioTower};
// On a shorter screen the feature list would push the buttons out of view.
const MIN_HEIGHT_FOR_FEATURES = 760;
const LARGE_SCREEN = {width: 410, height: 900};
// Breaks the headline after its third word.
const HEADLINE_WIDTH = 330;

function FeatureList() {
  const {t} = useTranslation();
  return (
    <Column>
      {Object.entries(FEATURE_ICONS).map(([name, icon]) => (
        <Row key={name}>
          <Icon icon={icon} color="accent" />
          <Text>{t(`account.welcome.features.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

function getRecordsNoticeName({isDeleted, isTransferable}) {
  if (!isTransferable) return 'untransferable';
  return isDeleted ? 'claimedAndDeleted' : 'claimed';
}

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const {endedSession} = useSessionState();
  const {transferSource} = useRecordTransfer();
  const hasEarlierRecords = transferSource !== null && endedSession?.reason !== 'deleted';
  const noticeName = hasEarlierRecords
    ? getRecordsNoticeName(transferSource)
    : endedSession?.reason;
  const delivery = useWaitingDelivery();
  const {width, height} = useWindowDimensions();
  const hasFeatureList = height >= MIN_HEIGHT_FOR_FEATURES && !noticeName && !delivery;
  const isLarge = hasFeatureList && width >= LARGE_SCREEN.width && height >= LARGE_SCREEN.height;
  return (
    <Screen>
      {noticeName && (
        <Notice
          title={t(`account.welcome.${noticeName}.title`)}
          message={t(`account.welcome.${noticeName}.message`)}
        >
          {hasEarlierRecords && <EraseRecordsButton />}
        </Notice>
      )}
      {delivery && (
        <Notice message={t('device.openFile.waiting', {count: delivery.files.length})} />
      )}
      <HeroCard
        artwork={<Masthead ridgeHeight={Math.round(height * 0.22)} />}
        style={{flexGrow: 1}}
      >
        <Text
          role="heading"
          aria-level={1}
          variant={isLarge ? 'display' : 'title'}
          style={!isLarge && {maxWidth: HEADLINE_WIDTH}}
        >
          {t('account.welcome.headline')}
        </Text>
        {hasFeatureList ? (
          <FeatureList />
        ) : (
          <Text color="textMuted">{t('account.welcome.summary')}</Text>
        )}
      </HeroCard>
      <Column gap="sm">
        <Button
          label={t('account.signUp.action')}
          onPress={() => navigation.navigate('SignIn', {isNewAccount: true})}
        />
        <Button
          variant="secondary"
          label={t('account.signIn.action')}
          onPress={() => navigation.navigate('SignIn', {email: endedSession?.email})}
        />
        <PrivacyPolicyLink />
      </Column>
    </Screen>
  );
}
