import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ElevationProfile} from '../../components/charts/ElevationProfile.jsx';
import {Card, Row, Text} from '../../components/index.js';
import {formatNumber} from '../../i18n/formatters.js';
import {listProfileMarkers} from '../../i18n/racePlan/planLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function LiveProfileCard({plan: {profile, checkpoints}, progressM}) {
  const {t} = useTranslation();
  const {formatElevation} = useUnitFormatters();
  const markers = useMemo(() => listProfileMarkers(checkpoints), [checkpoints]);
  const {elevationM, gradePct} = profile.getPointAt(progressM);
  return (
    <Card>
      <Row isWrapping gap="xs" justify="space-between">
        <Text role="heading" aria-level={2} variant="label" color="textMuted">
          {t('live.profile.title')}
        </Text>
        <Text variant="bodyStrong">
          {t(gradePct < 0 ? 'live.profile.descending' : 'live.profile.climbing', {
            elevation: formatElevation(elevationM),
            grade: formatNumber(Math.abs(gradePct)),
          })}
        </Text>
      </Row>
      <ElevationProfile profile={profile} markers={markers} positionM={progressM} height={130} />
    </Card>
  );
}
