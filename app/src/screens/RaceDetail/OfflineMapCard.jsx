import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {
  Column,
  IconButton,
  ListGroup,
  ListRow,
  ProgressBar,
  confirmDeletion,
  useAction,
} from '../../components/index.js';
import {useOfflineMap} from '../../data/offlineMaps/useOfflineMap.js';
import {useTheme} from '../../theme/index.js';

const TITLE_COLORS = {ready: 'accent', failed: 'danger', incomplete: 'warning'};

/** After the race it is shown only while there is a map to delete. */
export function OfflineMapCard({race, hasResult}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const map = useOfflineMap(race);
  const [removeMap] = useAction(async () => {
    const question = {
      title: t('live.offlineMap.deletion.title'),
      message: t('live.offlineMap.deletion.message'),
    };
    if (map.status !== 'ready' || (await confirmDeletion(question))) await map.removeMap();
  });
  if (!map || (hasResult && ['checking', 'absent'].includes(map.status))) return null;

  const {status, fraction = 0} = map;
  const isPartial = status === 'failed' || status === 'incomplete';
  const actions = [
    (status === 'absent' || isPartial) && {
      name: 'download',
      icon: Download,
      onPress: map.downloadMap,
    },
    (status === 'ready' || isPartial) && {name: 'delete', icon: Trash, onPress: removeMap},
    status === 'downloading' && {name: 'cancel', icon: X, onPress: removeMap},
  ].filter(Boolean);
  return (
    <ListGroup testID="offline-map">
      <Column gap="none" style={status === 'downloading' && {paddingBottom: spacing.lg}}>
        <ListRow
          icon={status === 'ready' ? CircleCheck : MapIcon}
          color={TITLE_COLORS[status]}
          title={t('live.offlineMap.title')}
          subtitle={t(`live.offlineMap.statuses.${status}`, {
            percent: Math.floor(100 * fraction),
          })}
          trailing={
            <Column gap="sm">
              {actions.map(({name, ...props}) => (
                <IconButton key={name} label={t(`live.offlineMap.actions.${name}`)} {...props} />
              ))}
            </Column>
          }
        />
        {status === 'downloading' && (
          <ProgressBar label={t('live.offlineMap.title')} fraction={fraction} />
        )}
      </Column>
    </ListGroup>
  );
}
