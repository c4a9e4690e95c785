import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RouteOutline} from '../../components/charts/RouteOutline.jsx';
import {Button, Card, Column, Notice, Row, Text, useAction} from '../../components/index.js';
import {useRaceActions} from '../../data/races/useRaceActions.js';
import {describeError} from '../../i18n/describeError.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ThemeContext, defineStyles, inverseTheme} from '../../theme/index.js';

function CoursePreview({course}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDistance, formatElevation} = useUnitFormatters();
  return (
    <Row testID="course-preview">
      <View style={styles.thumbnail}>
        <ThemeContext value={inverseTheme}>
          <RouteOutline line={course} height={88} padding={12} />
        </ThemeContext>
      </View>
      <Column flex={1} gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {course.fileName ?? t('races.form.savedCourse')}
        </Text>
        <Text color="textMuted">
          {t('races.totals', {
            distance: formatDistance(course.distanceM),
            gain: formatElevation(course.elevGainM),
          })}
        </Text>
      </Column>
    </Row>
  );
}

function FileErrorNotice({error, onEnterManually}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const hasDistance = error.code === 'gpxNoElevation' && error.details.distanceM > 0;
  return (
    <Notice tone="danger" title={t('races.form.fileRefused')} message={describeError(error)}>
      {hasDistance && (
        <>
          <Text>
            {t('races.form.manualEntryOffer', {distance: formatDistance(error.details.distanceM)})}
          </Text>
          <Button variant="link" label={t('races.form.enterManually')} onPress={onEnterManually} />
        </>
      )}
    </Notice>
  );
}

export function CourseFileField({form}) {
  const {t} = useTranslation();
  const {pickCourse} = useRaceActions();
  const [fileError, setFileError] = useState(null);

  const [chooseFile, isReading] = useAction(async () => {
    try {
      const course = await pickCourse();
      if (course) form.applyCourse(course);
      setFileError(null);
    } catch (error) {
      setFileError(error);
    }
  });

  function enterManually() {
    form.applyFileWithoutElevation(fileError.details);
    setFileError(null);
  }

  const pickerProps = {icon: FileUp, isPending: isReading, onPress: chooseFile};
  return (
    <>
      {form.course ? (
        <Card>
          <CoursePreview course={form.course} />
          <Row isWrapping gap="sm">
            <Button
              isCompact
              variant="muted"
              label={t('races.form.replaceFile')}
              {...pickerProps}
            />
            <Button
              isCompact
              variant="muted"
              label={t('races.form.removeFile')}
              onPress={form.removeCourse}
            />
          </Row>
        </Card>
      ) : (
        <Card>
          <Column gap="xs">
            <Text variant="subheading">{t('races.form.fileTitle')}</Text>
            <Text color="textMuted">{t('races.form.fileHint')}</Text>
          </Column>
          <Button
            isCompact
            variant="secondary"
            label={t('races.form.chooseFile')}
            {...pickerProps}
          />
        </Card>
      )}
      {fileError && <FileErrorNotice error={fileError} onEnterManually={enterManually} />}
    </>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  thumbnail: {width: 88, borderRadius: radii.sm, backgroundColor: colors.surfaceInverse},
}));
