import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sumBy} from '@ridgepace/shared';
import {BarChart} from '../../components/charts/BarChart.jsx';
import {Button, Card, Metric, Row, Section, Text} from '../../components/index.js';
import {useRecentWeeks} from '../../data/progress/useProgress.js';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {EmptySectionCard} from './EmptySectionCard.jsx';

const WEEK_COUNT = 12;
const AVERAGED_WEEK_COUNT = 4;
const LABELLED_INDEXES = [1, 4, 7, 10];
const METRIC_STYLE = {minWidth: '46%'};

function VolumeCard({name, weeks, field, color, formatValue, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  const getWeekName = index =>
    index === WEEK_COUNT - 1
      ? t('progress.volume.thisWeek')
      : t('progress.volume.weekOf', {date: formatDate(weeks[index].weekStartDate, 'dayMonth')});
  const completeWeeks = weeks.slice(-AVERAGED_WEEK_COUNT - 1, -1);
  const bars = weeks.map((week, index) => ({
    key: index,
    value: week[field],
    color,
    label: LABELLED_INDEXES.includes(index) && formatDate(week.weekStartDate, 'dayMonth'),
    description: `${getWeekName(index)}: ${formatValue(week[field])}`,
  }));
  return (
    <Card testID={`weekly-${name}`}>
      <Text variant="subheading">{t(`progress.volume.${name}`)}</Text>
      <Row isWrapping>
        <Metric
          style={METRIC_STYLE}
          label={getWeekName(selectedIndex)}
          value={formatValue(weeks[selectedIndex][field])}
        />
        <Metric
          style={METRIC_STYLE}
          color="textMuted"
          label={t('progress.volume.average', {weekCount: AVERAGED_WEEK_COUNT})}
          value={formatValue(sumBy(completeWeeks, week => week[field]) / AVERAGED_WEEK_COUNT)}
        />
      </Row>
      <BarChart
        bars={bars}
        height={88}
        label={t(`progress.volume.${name}`)}
        selectedKey={selectedIndex}
        onSelect={onSelect}
      />
    </Card>
  );
}

export function WeeklyVolumeSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const weeks = useRecentWeeks(WEEK_COUNT);
  const [selectedIndex, setSelectedIndex] = useState(WEEK_COUNT - 1);
  const cardProps = {weeks, selectedIndex, onSelect: setSelectedIndex};
  return (
    <Section title={t('progress.volume.title')}>
      {weeks.some(week => week.distanceM > 0) ? (
        <>
          <VolumeCard
            name="distance"
            field="distanceM"
            color="accent"
            formatValue={formatDistance}
            {...cardProps}
          />
          {weeks.some(week => week.elevGainM > 0) && (
            <VolumeCard
              name="gain"
              field="elevGainM"
              color="info"
              formatValue={formatElevation}
              {...cardProps}
            />
          )}
        </>
      ) : (
        <EmptySectionCard
          icon={ChartColumn}
          message={t('progress.volume.empty', {weekCount: WEEK_COUNT})}
        >
          <Button
            isCompact
            variant="secondary"
            label={t('progress.volume.import')}
            onPress={() => navigation.navigate('ImportActivities')}
          />
        </EmptySectionCard>
      )}
    </Section>
  );
}
