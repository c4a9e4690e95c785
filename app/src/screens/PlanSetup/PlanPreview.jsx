import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Card, Notice, Section, Text} from '../../components/index.js';
import {ReadinessNotice} from '../../components/training/ReadinessNotice.jsx';
import {VolumeChart} from '../../components/training/VolumeChart.jsx';
import {usePlanPreview} from '../../data/training/usePlanSetup.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function PlanPreview({settings}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const preview = usePlanPreview(settings);
  if (!preview) return null;

  const {weeks, baseline, readiness} = preview;
  const isBeginner = weeks.some(week => week.phase === 'runWalk');
  return (
    <Section title={t('training.setup.preview')}>
      <Card>
        <VolumeChart weeks={weeks} format={settings.format} />
        {!isBeginner && settings.format !== 'strength' && (
          <Text variant="caption" color="textMuted">
            {t('training.setup.baseline', {distance: formatDistance(baseline.weekM)})}
          </Text>
        )}
      </Card>
      {isBeginner && (
        <Notice
          title={t('training.setup.beginnerTitle')}
          message={t('training.setup.beginnerMessage')}
        >
          <Button
            variant="link"
            label={t('training.gap.import')}
            onPress={() => navigation.navigate('ImportActivities')}
          />
        </Notice>
      )}
      <ReadinessNotice readiness={readiness} raceId={settings.targetRaceId} />
      <Text variant="caption" color="textMuted">
        {t('training.setup.healthAdvice')}
      </Text>
    </Section>
  );
}
