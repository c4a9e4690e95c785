import {START_ID} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DivergingBar} from '../../components/charts/DivergingBar.jsx';
import {Card, Column, Row, Section, SegmentedControl, Text} from '../../components/index.js';
import {getDifferenceColor} from '../../i18n/analysis/analysisFormatters.js';
import {getRowName} from '../../i18n/analysis/describeLocations.js';
import {createTableFormatters} from '../../i18n/analysis/tableFormatters.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {TimeChart} from './TimeChart.jsx';

const REFERENCE_NAMES = ['targetS', 'baselineS'];

/** Each of `items` is `{name, caption, differenceS}`. */
function DifferenceCard({title, items, precisionS, testID}) {
  const {formatCost} = createTableFormatters(precisionS);
  const differencesS = items.map(item => item.differenceS);
  return (
    <Card testID={testID}>
      <Text variant="subheading">{title}</Text>
      {items.map(({name, caption, differenceS}, index) => (
        <Column key={index} accessible gap="xs">
          <Row justify="space-between" align="flex-start">
            <Row isWrapping flex={1} gap="sm" align="baseline" style={{rowGap: 0}}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            </Row>
            <Text variant="bodyStrong" color={getDifferenceColor(differenceS)}>
              {formatCost(differenceS)}
            </Text>
          </Row>
          <DivergingBar value={differenceS} values={differencesS} />
        </Column>
      ))}
    </Card>
  );
}

function listCostliestItems({stationTable: {rows, costliest}}, formatters) {
  return costliest.map(({kind, id, fromM, differenceS}) => {
    const to = getRowName(
      rows.find(row => row.id === id),
      formatters,
    );
    const from = getRowName(
      rows.find(row => row.distanceM === fromM) ?? {id: START_ID},
      formatters,
    );
    const stopKey = id === START_ID ? 'analysis.categories.startDelay' : 'analysis.stations.stopAt';
    return {
      differenceS,
      name: i18n.t(kind === 'leg' ? 'analysis.stretch' : stopKey, {from, to, name: to}),
    };
  });
}

export function TimeSection({analysis}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {timeCategories, stationTable, targetKind, precisionS} = analysis;
  const [chosenName, setChosenName] = useState('targetS');
  const referenceName = targetKind ? chosenName : 'targetS';
  return (
    <Section title={t('analysis.sections.time')}>
      <Card>
        {targetKind && (
          <SegmentedControl
            label={t('analysis.chart.basis')}
            options={REFERENCE_NAMES.map(value => ({
              value,
              label: t(`analysis.chart.references.${value}`),
            }))}
            value={referenceName}
            onChange={setChosenName}
          />
        )}
        <TimeChart analysis={analysis} referenceName={referenceName} />
        <Text variant="caption" color="textMuted">
          {t(`analysis.chart.hints.${targetKind ? referenceName : 'baselineS'}`)}
        </Text>
      </Card>
      {stationTable?.costliest.length > 0 && (
        <DifferenceCard
          testID="costliest-times"
          title={t('analysis.stations.costliest', {context: analysis.stops ? undefined : 'legs'})}
          items={listCostliestItems(analysis, formatters)}
          precisionS={precisionS}
        />
      )}
      {timeCategories?.filter(({actualS, roundedS}) => actualS || roundedS).length > 1 && (
        <DifferenceCard
          testID="time-categories"
          title={t('analysis.categories.title', {context: targetKind ?? 'none'})}
          items={timeCategories.map(({code, actualS, roundedS}) => ({
            name: t(`analysis.categories.${code}`),
            caption: formatDurationWithUnits(actualS),
            differenceS: roundedS,
          }))}
          precisionS={precisionS}
        />
      )}
    </Section>
  );
}
