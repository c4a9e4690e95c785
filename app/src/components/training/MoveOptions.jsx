import {listMoveOptions} from '@ridgepace/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useActivePlan} from '../../data/training/useTraining.js';
import {getWorkoutName} from '../../i18n/describePlanSession.js';
import {formatDate} from '../../i18n/formatters.js';
import {IconLabel, ListGroup, ListRow, Text} from '../index.js';

export function MoveOptions({planSession, today, onSelect}) {
  const {t} = useTranslation();
  const {plan, planSessions} = useActivePlan();
  const options = listMoveOptions({plan, planSessions, planSession, today});
  if (options.length === 0) return <Text color="textMuted">{t('training.move.noDays')}</Text>;

  return (
    <ListGroup>
      {options.map(({date, daySessions, swappedSession, moves, conflict}) => (
        <ListRow
          key={date}
          testID={`move-${date}`}
          title={
            date === today ? t('training.calendar.today') : formatDate(date, 'weekdayDayMonth')
          }
          subtitle={
            swappedSession
              ? t('training.move.swap', {workout: getWorkoutName(swappedSession)})
              : daySessions.map(getWorkoutName).join(', ') || t('training.calendar.restDay')
          }
          onPress={() => onSelect(moves)}
        >
          {conflict && (
            <IconLabel
              icon={TriangleAlert}
              color="warning"
              label={t(`training.move.conflicts.${conflict}`)}
            />
          )}
        </ListRow>
      ))}
    </ListGroup>
  );
}
