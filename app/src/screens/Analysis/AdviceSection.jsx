import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {Badge, Card, IconLabel, Row, Section, Text} from '../../components/index.js';
import {FigureText} from './FigureText.jsx';

export function AdviceSection({advice}) {
  const {t} = useTranslation();
  return (
    <Section title={t('analysis.sections.advice')}>
      {advice.map(({code, title, cost, signal, action, planNote}, index) => (
        <Card key={code} accessible testID="advice-item">
          <Row>
            <Text variant="title" color="accent" style={{flexShrink: 0}}>
              {index + 1}
            </Text>
            <Row isWrapping flex={1} gap="xs" justify="space-between">
              <Text variant="subheading">{title}</Text>
              {cost && <Badge tone="warning" icon={Timer} label={cost} />}
            </Row>
          </Row>
          <FigureText text={signal} />
          <Text>{action}</Text>
          {planNote && <IconLabel icon={Target} color="accent" label={planNote} />}
        </Card>
      ))}
      {advice.filter(item => item.cost).length > 1 && (
        <Text variant="caption" color="textMuted">
          {t('analysis.adviceOverlap')}
        </Text>
      )}
    </Section>
  );
}
