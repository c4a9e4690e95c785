import {useIsFocused} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Notice, Screen} from '../../components/index.js';
import {useProfile} from '../../data/profile/useProfile.js';
import {useRaceRanking} from '../../data/ranking/useRanking.js';
import {useRecord} from '../../data/useRecords.js';
import {formatDuration} from '../../i18n/formatters.js';
import {PublicNameIntroduction, PublicNameSheet} from './PublicNameForm.jsx';
import {RankingResults} from './RankingResults.jsx';

const QUEUE_STATUSES = ['queued', 'unconfirmed', 'rateLimited'];

function UploadNotice({ranking: {uploadStatus, uploadedS, isListed}}) {
  const {t} = useTranslation();
  const message = t(`ranking.entry.${uploadStatus}`);
  if (QUEUE_STATUSES.includes(uploadStatus)) return <Notice icon={CloudUpload} message={message} />;
  if (uploadStatus === 'impossible') return <Notice tone="warning" message={message} />;
  if (uploadStatus !== 'locked') return null;
  return (
    <Notice
      title={t(isListed ? 'ranking.locked.title' : 'ranking.locked.renamedTitle', {
        time: formatDuration(uploadedS),
      })}
      message={t('ranking.locked.message')}
    />
  );
}

function RaceRanking({race}) {
  const {t} = useTranslation();
  const ranking = useRaceRanking(race);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);

  if (!ranking.raceKey) {
    return (
      <Screen title={t('ranking.title')}>
        <PublicNameIntroduction race={race} ranking={ranking} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('ranking.title')}
      headerActions={
        <IconButton icon={Pencil} label={t('ranking.name.edit')} onPress={openEditor} />
      }
      footer={
        ranking.uploadStatus === 'available' && (
          <Button label={t('ranking.name.upload')} onPress={openEditor} />
        )
      }
    >
      <UploadNotice ranking={ranking} />
      <RankingResults key={ranking.revision} race={race} ranking={ranking} onEdit={openEditor} />
      {isEditing && (
        <PublicNameSheet race={race} ranking={ranking} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

/** Closes itself when the runner is opted out or the race is deleted. */
export function RankingScreen({navigation, route}) {
  const race = useRecord('race', route.params.raceId);
  const isAvailable = useProfile().rankingOptIn && race !== null;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !isAvailable) navigation.goBack();
  }, [isFocused, isAvailable, navigation]);
  return isAvailable ? <RaceRanking race={race} /> : null;
}
