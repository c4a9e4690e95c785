import {getTerrainCalibration} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {Column, Divider, HeroCard, Metric, Row, Text} from '../../components/index.js';
import {classifyTimeRatio, formatDeviationPct} from '../../i18n/analysis/analysisFormatters.js';
import {formatNumber} from '../../i18n/formatters.js';

function FactorRow({terrainClass, factors}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {factor, calibratedRaceCount: count} = getTerrainCalibration(factors, terrainClass);
  const level = count > 0 ? classifyTimeRatio(factor) : 'untuned';
  return (
    <Row accessible isWrapping testID={`${terrainClass}-factor`}>
      <Metric
        label={t(`analysis.calibration.${terrainClass}`)}
        value={formatNumber(factor, 2)}
        variant="title"
        color={count > 0 ? 'accent' : 'text'}
        style={{minWidth: 100}}
      />
      <Column gap="none" style={{flexGrow: 1, flexBasis: 140 * fontScale}}>
        <Text variant="bodyStrong">
          {t(`progress.factors.${level}`, {percent: formatDeviationPct(factor)})}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`progress.factors.${terrainClass}Races`, {count})}
        </Text>
      </Column>
    </Row>
  );
}

export function FactorsHero({factors}) {
  return (
    <HeroCard artwork={<ContourBackdrop />}>
      <FactorRow terrainClass="flat" factors={factors} />
      <Divider />
      <FactorRow terrainClass="mountain" factors={factors} />
    </HeroCard>
  );
}
