import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RANKING_PAGE_SIZE} from '@ridgepace/shared';
import {
  Card,
  ErrorState,
  IconButton,
  LoadingState,
  Row,
  Section,
  Text,
} from '../../components/index.js';
import {useRankingPage} from '../../data/ranking/useRanking.js';
import {formatDuration, formatNumber} from '../../i18n/formatters.js';
import {defineStyles} from '../../theme/index.js';

const ROW_HEIGHT = 44;

function TimeRow({time: {position, finishS}, fastestS, isOwn}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const gap =
    finishS > fastestS && t('ranking.list.gap', {gap: formatDuration(finishS - fastestS)});
  return (
    <Row accessible testID="ranked-time" style={[styles.row, isOwn && styles.ownRow]}>
      <Text variant="bodyStrong" color={isOwn ? 'accent' : 'textMuted'} style={styles.position}>
        {formatNumber(position)}
      </Text>
      <Text variant="subheading" style={styles.time}>
        {formatDuration(finishS)}
      </Text>
      <Text variant={isOwn ? 'bodyStrong' : 'body'} color={isOwn ? 'accent' : 'textMuted'}>
        {isOwn ? t('ranking.list.you') : gap}
      </Text>
    </Row>
  );
}

/** Opens on the page of the runner's position. `uploadedS` is the runner's time if it is in the list. */
export function RankedTimeList({raceKey, summary, uploadedS}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {totalCount, fasterCount, fastestS} = summary;
  const ownPageIndex = Math.floor(Math.min(fasterCount, totalCount - 1) / RANKING_PAGE_SIZE);
  const [pageIndex, setPageIndex] = useState(ownPageIndex);
  const {value: page, error, isLoading, reloadValue} = useRankingPage(raceKey, pageIndex);
  const startIndex = pageIndex * RANKING_PAGE_SIZE;
  const endIndex = Math.min(totalCount, startIndex + RANKING_PAGE_SIZE);
  const jumpPageIndex = pageIndex === ownPageIndex ? 0 : ownPageIndex;
  const jumpAction = jumpPageIndex !== pageIndex && {
    label: t(jumpPageIndex === 0 ? 'ranking.list.showFastest' : 'ranking.list.showOwn'),
    onPress: () => setPageIndex(jumpPageIndex),
  };

  return (
    <Section title={t('ranking.list.title')} action={jumpAction}>
      <Card style={styles.list}>
        {isLoading && <LoadingState height={(endIndex - startIndex) * ROW_HEIGHT} />}
        {error && <ErrorState error={error} onRetry={reloadValue} />}
        {page?.times.map((time, index) => (
          <TimeRow
            key={index}
            time={time}
            fastestS={fastestS}
            isOwn={startIndex + index === fasterCount && time.finishS === uploadedS}
          />
        ))}
      </Card>
      {totalCount > RANKING_PAGE_SIZE && (
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('ranking.list.faster')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="captionStrong" color="textMuted" align="center">
            {t('ranking.list.range', {first: startIndex + 1, last: endIndex, total: totalCount})}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('ranking.list.slower')}
            isDisabled={endIndex === totalCount}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
    </Section>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  list: {gap: 0, padding: spacing.sm},
  row: {minHeight: ROW_HEIGHT, paddingHorizontal: spacing.md, borderRadius: radii.sm},
  ownRow: {backgroundColor: colors.accentTint},
  position: {minWidth: 36},
  time: {flexGrow: 1},
}));
