import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RouteOutline} from '../../components/charts/RouteOutline.jsx';
import {
  Button,
  Card,
  Column,
  Notice,
  ProgressBar,
  Row,
  Text,
  useAction,
} from '../../components/index.js';
import {useCoursePicker} from '../../data/races/useCoursePicker.js';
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

function ReadingProgress({fraction}) {
  const {t} = useTranslation();
  if (fraction === null) return null;
  const label = t('races.form.readingFile', {percent: Math.floor(fraction * 100)});
  return (
    <Column gap="sm">
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

export function CourseFileField({form, onReadingChange}) {
  const {t} = useTranslation();
  const {pickCourse, parsedFraction} = useCoursePicker();
  const [fileError, setFileError] = useState(null);

  const [chooseFile, isReading] = useAction(async () => {
    onReadingChange(true);
    try {
      const course = await pickCourse();
      if (course) form.applyCourse(course);
      setFileError(null);
    } catch (error) {
      setFileError(error);
    }
    onReadingChange(false);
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
              isDisabled={isReading}
              onPress={form.removeCourse}
            />
          </Row>
          <ReadingProgress fraction={parsedFraction} />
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
          <ReadingProgress fraction={parsedFraction} />
        </Card>
      )}
      {fileError && <FileErrorNotice error={fileError} onEnterManually={enterManually} />}
    </>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  thumbnail: {width: 88, borderRadius: radii.sm, backgroundColor: colors.surfaceInverse},
}));
