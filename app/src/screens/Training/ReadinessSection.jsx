import {useTranslation} from 'react-i18next';
import {Card, Section} from '../../components/index.js';
import {ReadinessFigures} from '../../components/training/ReadinessFigures.jsx';
import {ReadinessNotice, ReadinessOptions} from '../../components/training/ReadinessNotice.jsx';
import {useRaceReadiness} from '../../data/training/useRaceReadiness.js';

export function ReadinessSection({race}) {
  const {t} = useTranslation();
  const readiness = useRaceReadiness(race);
  const shortfall = readiness?.shortfalls[0];
  if (!readiness?.comparison && !shortfall) return null;
  // The figures already show a shortfall against the finishers, so it needs no notice.
  const isInFigures = Boolean(shortfall?.median);
  return (
    <Section title={t('training.readiness.title')}>
      {!isInFigures && <ReadinessNotice readiness={readiness} raceId={race.id} />}
      {readiness.comparison && (
        <Card testID="readiness">
          <ReadinessFigures readiness={readiness}>
            {isInFigures && <ReadinessOptions readiness={readiness} raceId={race.id} />}
          </ReadinessFigures>
        </Card>
      )}
    </Section>
  );
}
