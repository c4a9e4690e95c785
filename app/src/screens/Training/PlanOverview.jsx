import {getWeekStartDate} from '@ridgepace/shared';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';
import {Card, Notice, Section, Text} from '../../components/index.js';
import {VolumeChart} from '../../components/training/VolumeChart.jsx';

export function PlanOverview({plan, weeks, today, selectedKey, onSelectWeek}) {
  const {t} = useTranslation();
  const currentWeekStartDate = getWeekStartDate(today);
  return (
    <Section title={t('training.overview.title')}>
      <Card>
        <VolumeChart {...{weeks, currentWeekStartDate, selectedKey}} onSelect={onSelectWeek} />
        {plan.startDate < currentWeekStartDate && (
          <Text variant="caption" color="textMuted">
            {t('training.overview.pastWeeks')}
          </Text>
        )}
      </Card>
      {plan.basis?.emphases.map(code => (
        <Notice key={code} icon={Target} message={t(`training.emphases.${code}`)} />
      ))}
    </Section>
  );
}
