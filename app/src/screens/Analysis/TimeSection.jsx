import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DivergingBar} from '../../components/charts/DivergingBar.jsx';
import {
  Button,
  Card,
  Column,
  Row,
  Section,
  SegmentedControl,
  Text,
} from '../../components/index.js';
import {formatTimeDifference, getDifferenceColor} from '../../i18n/analysis/analysisFormatters.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {TimeChart} from './TimeChart.jsx';

function TimeCategories({categories, hasPrediction}) {
  const {t} = useTranslation();
  const differencesS = categories.map(category => category.differenceS);
  return (
    <Card testID="time-categories">
      <Text variant="subheading">
        {t(hasPrediction ? 'analysis.categories.title' : 'analysis.categories.titleEvenEffort')}
      </Text>
      {categories.map(({code, actualS, differenceS}) => {
        const color = getDifferenceColor(differenceS);
        return (
          <Column key={code} accessible gap="xs">
            <Row justify="space-between">
              <Row isWrapping flex={1} gap="sm" align="baseline" style={{rowGap: 0}}>
                <Text variant="bodyStrong">{t(`analysis.categories.${code}`)}</Text>
                <Text variant="caption" color="textMuted">
                  {formatDurationWithUnits(actualS)}
                </Text>
              </Row>
              <Text variant="bodyStrong" color={color}>
                {formatTimeDifference(differenceS)}
              </Text>
            </Row>
            <DivergingBar value={differenceS} values={differencesS} />
          </Column>
        );
      })}
    </Card>
  );
}

export function TimeSection({analysis: {race, curve, timeCategories, predictedS}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [referenceName, setReferenceName] = useState('targetS');
  const textKeys = {targetS: predictedS ? 'target' : 'evenEffort', baselineS: 'baseline'};
  return (
    <Section title={t('analysis.sections.time')}>
      <Card>
        <SegmentedControl
          label={t('analysis.chart.basis')}
          options={Object.entries(textKeys).map(([value, key]) => ({
            value,
            label: t(`analysis.chart.${key}`),
          }))}
          value={referenceName}
          onChange={setReferenceName}
        />
        <TimeChart curve={curve} referenceName={referenceName} />
        <Text variant="caption" color="textMuted">
          {t(`analysis.chart.hints.${textKeys[referenceName]}`)}
        </Text>
      </Card>
      <TimeCategories categories={timeCategories} hasPrediction={Boolean(predictedS)} />
      <Button
        variant="secondary"
        label={t('analysis.splits.open')}
        onPress={() => navigation.navigate('ActualSplits', {raceId: race.id})}
      />
    </Section>
  );
}
