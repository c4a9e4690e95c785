import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {Column, RidgeArtwork, Row, Text} from '../../components/index.js';
import {defineStyles, useTheme} from '../../theme/index.js';

function BrandMark() {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={34} height={34} viewBox="23 23 62 62">
        <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M30 57a24 24 0 1 0 48 0 24 24 0 1 0-48 0M49 26.5h10m-5 0v6"
            stroke={colors.text}
          />
          <Path d="m39 64 7-10 4.5 5L58 47l11 17" stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

/** The wordmark above the ridge. It takes whatever height the hero card has to spare. */
export function Masthead({ridgeHeight}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column justify="space-between" style={styles.masthead}>
      <ContourBackdrop />
      <Row gap="sm" style={styles.wordmark}>
        <BrandMark />
        <Text variant="heading">{t('common.appName')}</Text>
      </Row>
      <RidgeArtwork height={ridgeHeight} />
    </Column>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  masthead: {flexGrow: 1},
  wordmark: {paddingHorizontal: spacing.xl, paddingTop: spacing.xl},
}));
