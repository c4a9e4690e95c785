import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../components/index.js';
import {GoalTimeSheet} from '../../components/racePlan/GoalTimeSheet.jsx';
import {TargetSelector} from '../../components/racePlan/TargetSelector.jsx';
import {useRaceSchedules} from '../../data/racePlan/useRaceSchedules.js';

/** Switches the target in mid-race, or sets the first goal. */
export function TargetSheet({plan: {race}, onClose}) {
  const {t} = useTranslation();
  const planning = useRaceSchedules(race);
  const [isEditing, setIsEditing] = useState(!planning.schedules?.goals.length);
  if (isEditing || !planning.schedules)
    return <GoalTimeSheet planning={planning} onClose={onClose} />;
  return (
    <Sheet title={t('live.target.title')} onClose={onClose}>
      <TargetSelector planning={planning} />
      <Button variant="link" label={t('live.target.edit')} onPress={() => setIsEditing(true)} />
    </Sheet>
  );
}
