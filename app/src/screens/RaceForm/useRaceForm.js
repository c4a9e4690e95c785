import {
  RACE_LIMITS,
  computeDistanceM,
  getCourseTotals,
  normalizeLabel,
  suggestRaceType,
} from '@ridgepace/shared';
import {useRef, useState} from 'react';
import {useRecordForm} from '../../components/index.js';
import {useToday} from '../../data/useClock.js';
import {useRecord} from '../../data/useRecords.js';
import {DISTANCE_PRESETS} from '../../components/races/DistancePresets.jsx';
import {buildFormValues, createRaceFormSchema, formatTotalsInput} from './raceFormSchema.js';
import {useLossFollowsGain} from './useLossFollowsGain.js';

// A course that starts this close to the chosen place keeps that place's name.
const SAME_PLACE_RADIUS_M = 10_000;

/** The race form's state, and the actions that fill several of its fields at once. */
export function useRaceForm({race, initialCourse}) {
  const today = useToday();
  const result = useRecord('raceResult', race?.id);
  // The form library copies and compares its values on each edit, which is too slow for a course.
  const [course, setCourse] = useState(initialCourse);
  const {control, getValues, setValue, subscribe, trigger, handleSubmit, formState, units} =
    useRecordForm({
      type: 'race',
      record: race,
      buildValues: opening => buildFormValues({race, today, units: opening.units}),
      createSchema(opening) {
        const shownTotals = [race, course && getCourseTotals(course), ...DISTANCE_PRESETS];
        return createRaceFormSchema({
          units: opening.units,
          shownTotals,
          hasCourse: Boolean(course),
          race,
          result,
          today,
        });
      },
    });
  useLossFollowsGain({course, units, getValues, setValue, subscribe});
  const {isDirty, isSubmitted} = formState;
  const suggestionsRef = useRef(race ? {} : {type: formState.defaultValues.type});

  function setFields(values) {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, {shouldDirty: true});
    }
    if (isSubmitted) trigger();
  }

  /** Fills a field unless the runner has entered something else in it. */
  function suggestField(name, value) {
    if (!value || !['', suggestionsRef.current[name]].includes(getValues(name))) return;
    suggestionsRef.current[name] = value;
    setFields({[name]: value});
  }

  const setLocation = location => setFields({location, placeText: '', latText: '', lonText: ''});

  function setDistance(distanceM) {
    setFields({distanceM: formatTotalsInput({distanceM}, units).distanceM});
    suggestField('type', suggestRaceType({distanceM, elevGainM: course?.elevGainM}));
  }

  function applyFileDetails({name, startLat, startLon}) {
    suggestField('name', normalizeLabel(name ?? '', RACE_LIMITS.maxNameLength));
    const chosen = getValues('location');
    const isSamePlace =
      chosen &&
      computeDistanceM(chosen.startLat, chosen.startLon, startLat, startLon) <= SAME_PLACE_RADIUS_M;
    setLocation({startLat, startLon, placeName: isSamePlace ? chosen.placeName : null});
  }

  return {
    control,
    course,
    hasUnsavedChanges: isDirty || course !== initialCourse,
    handleSubmit,
    setFields,
    setLocation,
    setDistance,
    removeCourse: () => setCourse(null),

    applyCourse(pickedCourse) {
      const {name, lats, lons} = pickedCourse;
      setCourse(pickedCourse);
      setFields(formatTotalsInput(getCourseTotals(pickedCourse), units));
      suggestField('type', suggestRaceType(pickedCourse));
      applyFileDetails({name, startLat: lats[0], startLon: lons[0]});
    },

    /** Switches to manual entry with the `details` of a fileNoElevation error. */
    applyFileWithoutElevation(details) {
      if (course) setFields({elevGainM: '', elevLossM: ''});
      setCourse(null);
      setDistance(getCourseTotals(details).distanceM);
      applyFileDetails(details);
    },
  };
}
