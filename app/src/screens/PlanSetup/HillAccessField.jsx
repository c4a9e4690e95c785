import {CLIMBING_VENUES} from '@ridgepace/shared';
import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {Column, ListGroup, SegmentedControl, SwitchRow} from '../../components/index.js';
import {useTheme} from '../../theme/index.js';

export function HillAccessField({value, onChange}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const lacksHills = value !== 'hills';
  return (
    <ListGroup>
      <SwitchRow
        icon={Mountain}
        title={t('training.setup.noHills')}
        subtitle={t('training.setup.noHillsHint')}
        isOn={lacksHills}
        onChange={isOn => onChange(isOn ? CLIMBING_VENUES[0] : 'hills')}
      />
      {lacksHills && (
        <Column style={{paddingVertical: spacing.lg}}>
          <SegmentedControl
            label={t('training.setup.venue')}
            options={CLIMBING_VENUES.map(venue => ({
              value: venue,
              label: t(`training.setup.venues.${venue}`),
            }))}
            value={value}
            onChange={onChange}
          />
        </Column>
      )}
    </ListGroup>
  );
}
