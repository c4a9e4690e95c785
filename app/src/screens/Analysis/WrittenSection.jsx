import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {Card, Icon, Row, Text} from '../../components/index.js';
import {FigureText} from './FigureText.jsx';

const ICONS = {
  abandon: FlagOff,
  pace: Gauge,
  terrain: Mountain,
  fatigue: BatteryMedium,
  comparison: TrendingUp,
};

/** Renders nothing without `paragraphs`. */
export function WrittenSection({name, paragraphs, children}) {
  const {t} = useTranslation();
  if (paragraphs.length === 0) return null;
  return (
    <Card testID={`analysis-${name}`}>
      <Row gap="sm">
        <Icon icon={ICONS[name]} color="accent" />
        <Text role="heading" aria-level={3} variant="subheading">
          {t(`analysis.sections.${name}`)}
        </Text>
      </Row>
      {paragraphs.map(paragraph => (
        <FigureText key={paragraph} text={paragraph} />
      ))}
      {children}
    </Card>
  );
}
