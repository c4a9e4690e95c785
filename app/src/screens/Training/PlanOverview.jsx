import {useNavigation} from '@react-navigation/native';
import {getWeekStartDate} from '@ridgepace/shared';
import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, Divider, ListRow, Notice, Section, Text} from '../../components/index.js';
import {VolumeChart} from '../../components/training/VolumeChart.jsx';
import {useSeasonRaces} from '../../data/training/useSeason.js';
import {formatDate, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** The chart has its own selection, because changing the agenda above it would move it during a drag. */
export function PlanOverview({plan, weeks, today, openWeekIndex, onOpenWeek}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const navigation = useNavigation();
  const races = useSeasonRaces(weeks);
  const hasSeason = races.some(race => !race.isTarget);
  const [pickedKey, setPickedKey] = useState(null);
  const week = weeks.find(({weekStartDate}) => weekStartDate === pickedKey) ?? weeks[openWeekIndex];
  const currentWeekStartDate = getWeekStartDate(today);
  return (
    <Section title={t('training.overview.title')}>
      <Card style={{paddingBottom: 0}}>
        <VolumeChart
          {...{weeks, currentWeekStartDate}}
          format={plan.format}
          races={hasSeason ? races : undefined}
          selectedKey={week.weekStartDate}
          onSelect={setPickedKey}
        />
        {plan.startDate < currentWeekStartDate && (
          <Text variant="caption" color="textMuted">
            {t('training.overview.pastWeeks')}
          </Text>
        )}
        <Column gap="none">
          <Divider />
          <ListRow
            testID="overview-week"
            title={t('training.overview.openWeek', {number: weeks.indexOf(week) + 1})}
            subtitle={joinDetails([
              formatDate(week.weekStartDate, 'dayMonth'),
              t(`training.phases.${week.phase ?? 'rest'}.name`),
              plan.format !== 'strength' && week.plannedM > 0 && formatDistance(week.plannedM),
            ])}
            onPress={() => onOpenWeek(week.weekStartDate)}
          />
          {hasSeason && (
            <>
              <Divider />
              <ListRow
                aria-label={t('training.season.title')}
                title={t('training.season.title')}
                subtitle={t('training.season.teaser', {count: races.length})}
                onPress={() => navigation.navigate('Season')}
              />
            </>
          )}
        </Column>
      </Card>
      {plan.basis?.emphases.map(code => (
        <Notice key={code} icon={Target} message={t(`training.emphases.${code}`)} />
      ))}
    </Section>
  );
}
