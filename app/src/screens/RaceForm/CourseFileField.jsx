import {useRoute} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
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
import {useDeliveredFile} from '../../data/incomingFiles/useIncomingFiles.js';
import {useCoursePicker} from '../../data/races/useCoursePicker.js';
import {describeError} from '../../i18n/describeError.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {CourseChoiceSheet} from './CourseChoiceSheet.jsx';
import {CourseSummary} from './CourseSummary.jsx';

function FileErrorNotice({error, onEnterManually}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const hasDistance = error.code === 'fileNoElevation' && error.details.distanceM > 0;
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
  const {loadCourses, parsedFraction} = useCoursePicker();
  const [fileError, setFileError] = useState(null);
  const [fileCourses, setFileCourses] = useState([]);
  const [isChoosing, setIsChoosing] = useState(false);
  const hasAlternatives = fileCourses.length > 1 && fileCourses.includes(form.course);

  const [chooseFile, isReading] = useAction(async file => {
    onReadingChange(true);
    try {
      const courses = await loadCourses(file);
      if (courses.length > 0) setFileCourses(courses);
      if (courses.length === 1) form.applyCourse(courses[0]);
      setIsChoosing(courses.length > 1);
      setFileError(null);
    } catch (error) {
      setFileError(error);
    }
    onReadingChange(false);
  });

  useDeliveredFile(useRoute().params?.deliveryId, chooseFile);

  function selectCourse(course) {
    if (course !== form.course) form.applyCourse(course);
    setIsChoosing(false);
  }

  function enterManually() {
    form.applyFileWithoutElevation(fileError.details);
    setFileError(null);
  }

  const pickerProps = {icon: FileUp, isPending: isReading, onPress: () => chooseFile()};
  return (
    <>
      {form.course ? (
        <Card>
          <CourseSummary
            testID="course-preview"
            course={form.course}
            title={
              (hasAlternatives ? form.course.name : null) ??
              form.course.fileName ??
              t('races.form.savedCourse')
            }
          />
          <Row isWrapping gap="sm">
            {hasAlternatives && (
              <Button
                isCompact
                variant="muted"
                label={t('files.choice.change')}
                isDisabled={isReading}
                onPress={() => setIsChoosing(true)}
              />
            )}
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
      {isChoosing && (
        <CourseChoiceSheet
          courses={fileCourses}
          selectedCourse={form.course}
          onSelect={selectCourse}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {fileError && <FileErrorNotice error={fileError} onEnterManually={enterManually} />}
    </>
  );
}
