import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Sheet, Text, useAction} from '../../components/index.js';
import {useServices} from '../../data/contexts.js';
import {useChecklistItems} from '../../data/packing/usePacking.js';
import {useLinkUrl} from '../../data/raceLinks/useRaceLinks.js';
import {buildPlanCsvFile} from '../../exports/planCsvFile.js';
import {buildWatchFitFile, buildWatchGpxFile} from '../../exports/watchFiles.js';

const FORMATS = [
  {name: 'fit', icon: Watch, needsCourse: true, buildFile: buildWatchFitFile},
  {name: 'gpx', icon: Route, needsCourse: true, buildFile: buildWatchGpxFile},
  {name: 'csv', icon: Table, needsCourse: false, buildFile: buildPlanCsvFile},
];

/** `[shareFile(buildFile), isSharing]` for `view`, which is `{planning, plan, labels, formatters}`. */
export function usePlanSharing(view) {
  const {clock, shareSheet} = useServices();
  const checklistItems = useChecklistItems(view.planning.race.id);
  const crewLinkUrl = useLinkUrl(view.planning.race.id, 'crew');
  return useAction(async buildFile => {
    await shareSheet.shareFile(await buildFile({...view, checklistItems, crewLinkUrl, clock}));
  });
}

// The sheet stays open after a share, because UIKit drops a dismissal that starts during the share sheet's.
export function ExportSheet({view, onClose}) {
  const {t} = useTranslation();
  const [shareFile, isSharing] = usePlanSharing(view);
  const {course} = view.planning;
  return (
    <Sheet title={t('planExports.title')} onClose={onClose}>
      <ListGroup>
        {FORMATS.filter(format => course || !format.needsCourse).map(({name, icon, buildFile}) => (
          <ListRow
            key={name}
            icon={icon}
            aria-label={t(`planExports.formats.${name}.title`)}
            accessibilityHint={t(`planExports.formats.${name}.hint`)}
            title={t(`planExports.formats.${name}.title`)}
            subtitle={t(`planExports.formats.${name}.hint`)}
            isDisabled={isSharing}
            onPress={() => shareFile(buildFile)}
          />
        ))}
      </ListGroup>
      {!course && <Text color="textMuted">{t('planExports.needsCourse')}</Text>}
    </Sheet>
  );
}
