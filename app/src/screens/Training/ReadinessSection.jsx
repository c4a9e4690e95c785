import {useTranslation} from 'react-i18next';
import {Card, Section} from '../../components/index.js';
import {ReadinessFigures} from '../../components/training/ReadinessFigures.jsx';

export function ReadinessSection({readiness}) {
  const {t} = useTranslation();
  if (!readiness?.comparison) return null;
  return (
    <Section title={t('training.readiness.title')}>
      <Card testID="readiness">
        <ReadinessFigures readiness={readiness} />
      </Card>
    </Section>
  );
}
