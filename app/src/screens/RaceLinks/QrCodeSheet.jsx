import {PALETTE} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Sheet, Text} from '../../components/index.js';
import {buildQrCode} from '../../lib/buildQrCode.js';
import {defineStyles} from '../../theme/index.js';

const CODE_SIZE = 264;

export function QrCodeSheet({title, url, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {size, path} = useMemo(() => buildQrCode(url), [url]);
  return (
    <Sheet title={title} onClose={onClose}>
      <View accessible role="img" aria-label={t('raceLinks.code.action')} style={styles.code}>
        <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
          <Path d={path} fill={PALETTE.light.text} />
        </Svg>
      </View>
      <Text align="center" color="textMuted">
        {t('raceLinks.code.hint')}
      </Text>
    </Sheet>
  );
}

// Dark on light in both themes, because not every scanner reads an inverted code.
const useStyles = defineStyles(({radii}) => ({
  code: {alignSelf: 'center', borderRadius: radii.md, backgroundColor: PALETTE.light.surface},
}));
