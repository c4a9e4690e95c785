import {useTranslation} from 'react-i18next';
import {Card, Section, Text} from '../../components/index.js';
import {StartWorkoutButton} from '../../components/training/StartWorkoutButton.jsx';

export function FreeRunSection() {
  const {t} = useTranslation();
  return (
    <Section title={t('training.freeRun.title')}>
      <Card>
        <Text color="textMuted">{t('training.freeRun.message')}</Text>
        <StartWorkoutButton variant="secondary" />
      </Card>
    </Section>
  );
}
