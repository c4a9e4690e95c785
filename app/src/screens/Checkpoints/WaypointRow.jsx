import {useTranslation} from 'react-i18next';
import {Badge, Chip, Divider, ListRow, Row, SelectionIcon} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';

export const listAvailablePasses = choice => choice.passes.filter(pass => !pass.isAdded);

/** Selecting a waypoint selects all of its passes; chips then deselect single ones. */
export function WaypointRow({choice, selectedKeys, onSelect}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {formatDistance} = useUnitFormatters();
  const passes = listAvailablePasses(choice);
  const isSelected = passes.some(pass => selectedKeys.has(pass.key));
  const selectionProps =
    passes.length === 0
      ? {trailing: <Badge label={t('racePlan.waypoints.added')} />}
      : {
          role: 'checkbox',
          'aria-checked': isSelected,
          trailing: <SelectionIcon isSelected={isSelected} />,
          onPress: () => onSelect(passes, !isSelected),
        };
  return (
    <>
      <Divider />
      <ListRow
        title={choice.name ?? t('racePlan.waypoints.unnamed')}
        subtitle={t('racePlan.waypoints.passes', {
          count: choice.passes.length,
          distance: formatDistance(choice.passes[0].distanceM),
        })}
        {...selectionProps}
      />
      {isSelected && choice.passes.length > 1 && (
        <Row isWrapping gap="sm" style={{paddingBottom: spacing.md}}>
          {passes.map(pass => (
            <Chip
              key={pass.key}
              label={formatDistance(pass.distanceM)}
              isSelected={selectedKeys.has(pass.key)}
              onPress={() => onSelect([pass], !selectedKeys.has(pass.key))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
