import {useTranslation} from 'react-i18next';
import {Button, Notice, requestConfirmation, useAction} from '../../components/index.js';
import {usePlanReplacement} from '../../data/results/useStartPlan.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';

// An estimate moves a little whenever an old activity is corrected.
const MIN_CHANGE_SHARE = 0.01;

/** Lets a runner who entered their plan late, or wrongly, compare with the corrected one. */
export function PlanChangeNotice({race, startPlan}) {
  const {t} = useTranslation();
  const {currentTargetS, replacePlan} = usePlanReplacement(race);
  const [confirmAndReplace] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('analysis.planChanged.title'),
      message: t('analysis.planChanged.consequence'),
      confirmLabel: t('analysis.planChanged.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await replacePlan();
  });
  if (
    !currentTargetS ||
    Math.abs(currentTargetS / startPlan.schedule.targetS - 1) < MIN_CHANGE_SHARE
  )
    return null;
  const time = formatFinishTime(currentTargetS);
  return (
    <Notice message={t('analysis.planChanged.message', {time})}>
      <Button
        variant="link"
        label={t('analysis.planChanged.action', {time})}
        onPress={confirmAndReplace}
      />
    </Notice>
  );
}
