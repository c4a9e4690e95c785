import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ContourLines} from '../../components/charts/ContourLines.jsx';
import {
  Button,
  Column,
  HeroCard,
  Icon,
  Notice,
  RidgeArtwork,
  Row,
  Screen,
  Text,
} from '../../components/index.js';
import {useSessionState} from '../../data/contexts.js';
import {defineStyles} from '../../theme/index.js';

const FEATURE_ICONS = {predict: Timer, plan: Route, share: RadioTower};
// On a shorter screen the feature list would push the buttons out of view.
const MIN_HEIGHT_FOR_FEATURES = 760;

function Masthead() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column justify="space-between" style={styles.fill}>
      <Column aria-hidden style={styles.contours}>
        <ContourLines />
      </Column>
      <Row gap="sm" style={styles.wordmark}>
        <Icon icon={MountainSnow} color="accent" size={26} />
        <Text variant="heading">{t('common.appName')}</Text>
      </Row>
      <RidgeArtwork height={Math.round(useWindowDimensions().height * 0.24)} />
    </Column>
  );
}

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

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {endedSession} = useSessionState();
  const hasFeatureList = useWindowDimensions().height >= MIN_HEIGHT_FOR_FEATURES && !endedSession;
  return (
    <Screen>
      {endedSession && (
        <Notice
          title={t(`account.welcome.${endedSession.reason}.title`)}
          message={t(`account.welcome.${endedSession.reason}.message`)}
        />
      )}
      <HeroCard artwork={<Masthead />} style={styles.fill}>
        <Text role="heading" aria-level={1} variant="title">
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
      </Column>
    </Screen>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  fill: {flexGrow: 1},
  contours: {position: 'absolute', top: 0, left: 0, right: 0, aspectRatio: 2},
  wordmark: {paddingHorizontal: spacing.xl, paddingTop: spacing.xl},
}));
