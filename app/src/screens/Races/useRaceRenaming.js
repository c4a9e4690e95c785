import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {confirmDiscard, raceNameSchema, useAction} from '../../components/index.js';
import {useRaceActions} from '../../data/races/useRaceActions.js';

const resolver = zodResolver(z.object({name: raceNameSchema}));

/** The state of an inline rename. It lives above the list, because the list recycles its rows. */
export function useRaceRenaming() {
  const {renameRace} = useRaceActions();
  const [raceId, setRaceId] = useState(null);
  const {control, handleSubmit, reset, formState} = useForm({resolver, defaultValues: {name: ''}});
  const hasUnsavedName = formState.isDirty && raceId !== null;
  const stopRenaming = () => setRaceId(null);

  const [saveName, isSaving] = useAction(
    handleSubmit(async ({name}) => {
      if (hasUnsavedName) await renameRace(raceId, name);
      stopRenaming();
    }),
  );

  async function startRenaming(race) {
    if (hasUnsavedName && !(await confirmDiscard())) return;
    reset({name: race.name});
    setRaceId(race.id);
  }

  return {raceId, control, isSaving, startRenaming, stopRenaming, saveName};
}
