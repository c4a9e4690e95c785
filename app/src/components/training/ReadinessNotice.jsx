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

/** Opens the choices of a runner whose `readiness` for the race `raceId` has shortfalls. */
export function ReadinessOptions({readiness, raceId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useUnitFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.keys(OPTIONS).filter(
    option => option !== 'shorter' || readiness.supportedDistanceM >= MIN_SUGGESTED_RACE_M,
  );

  function openOption(option) {
    setIsOpen(false);
    navigation.navigate(OPTIONS[option].routeName, {raceId});
  }

  return (
    <>
      <Button
        variant="link"
        label={t('training.readiness.showOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('training.readiness.optionsTitle')} onClose={() => setIsOpen(false)}>
          <Column gap="sm">
            {readiness.shortfalls.map(figure => (
              <Text key={figure.name} variant="bodyStrong">
                {describeShortfall(figure, formatters)}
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

/** Warns when safe growth does not reach the race `raceId`. */
export function ReadinessNotice({readiness, raceId}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const shortfall = readiness?.shortfalls[0];
  if (!shortfall) return null;
  return (
    <Notice
      tone="warning"
      title={t(
        `training.readiness.warnings.${shortfall.median === null ? 'tooSoon' : 'belowFinishers'}`,
      )}
      message={describeShortfall(shortfall, formatters)}
    >
      <ReadinessOptions {...{readiness, raceId}} />
    </Notice>
  );
}
