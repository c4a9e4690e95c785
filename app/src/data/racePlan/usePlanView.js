import {useRuntime} from '../contexts.js';
import {useLocalValue} from '../useRecords.js';

const VALUE_NAME = 'racePlanView';

/** The `views` that suit `plan`, and the one that the runner last chose on this phone. */
export function usePlanView({legs, goals}) {
  const {database} = useRuntime();
  const views = [
    'cards',
    ...(legs.length > 1 ? ['table', ...(goals.length > 1 ? ['goals'] : [])] : []),
  ];
  const savedView = useLocalValue(VALUE_NAME);
  return {
    views,
    view: views.includes(savedView) ? savedView : 'cards',
    saveView: view =>
      database.runTransaction(transaction => transaction.setLocalValue(VALUE_NAME, view)),
  };
}
