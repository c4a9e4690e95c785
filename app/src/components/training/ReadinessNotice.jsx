import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeShortfall} from '../../i18n/describeReadiness.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Button, Column, ListGroup, ListRow, Notice, Sheet, Text} from '../index.js';

const MIN_SUGGESTED_RACE_M = 3000;
const OPTIONS = {
  later: {icon: CalendarDays, routeName: 'RaceForm'},
  shorter: {icon: Flag, routeName: 'RaceForm'},
  inputs: {icon: Download, routeName: 'ImportActivities'},
  walk: {icon: Route, routeName: 'RacePlan'},
};

/** Warns when safe growth does not reach the race `raceId`, and lists the runner's options. */
export function ReadinessNotice({readiness, raceId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const [isOpen, setIsOpen] = useState(false);
  if (!readiness?.shortfalls.length) return null;

  const shortfalls = readiness.shortfalls.map(figure => describeShortfall(figure, formatters));
  const titleKey = readiness.shortfalls[0].median === null ? 'tooSoon' : 'belowFinishers';
  const options = Object.keys(OPTIONS).filter(
    option => option !== 'shorter' || readiness.supportedDistanceM >= MIN_SUGGESTED_RACE_M,
  );

  function openOption(option) {
    setIsOpen(false);
    navigation.navigate(OPTIONS[option].routeName, {raceId});
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t(`training.readiness.warnings.${titleKey}`)}
        message={shortfalls[0]}
      >
        <Button
          variant="link"
          label={t('training.readiness.showOptions')}
          onPress={() => setIsOpen(true)}
        />
      </Notice>
      {isOpen && (
        <Sheet title={t('training.readiness.optionsTitle')} onClose={() => setIsOpen(false)}>
          <Column gap="sm">
            {shortfalls.map(shortfall => (
              <Text key={shortfall} variant="bodyStrong">
                {shortfall}
              </Text>
            ))}
            <Text color="textMuted">{t('training.readiness.explanation')}</Text>
          </Column>
          <ListGroup>
            {options.map(option => (
              <ListRow
                key={option}
                icon={OPTIONS[option].icon}
                title={t(`training.readiness.options.${option}.title`)}
                subtitle={t(`training.readiness.options.${option}.message`, {
                  distance: formatters.formatDistance(readiness.supportedDistanceM, 0),
                })}
                onPress={() => openOption(option)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
