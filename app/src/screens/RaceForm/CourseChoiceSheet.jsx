import {useTranslation} from 'react-i18next';
import {Column, SelectionIcon, Sheet, Touchable} from '../../components/index.js';
import {CourseSummary} from './CourseSummary.jsx';

/** Asks which of the `courses` in one file is the runner's race. */
export function CourseChoiceSheet({courses, selectedCourse, onSelect, onClose}) {
  const {t} = useTranslation();
  const title = t('files.choice.title');
  return (
    <Sheet
      label={t('files.choice.label', {courseCount: courses.length})}
      title={title}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label={title}>
        {courses.map((course, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={course === selectedCourse}
            onPress={() => onSelect(course)}
          >
            <CourseSummary
              course={course}
              title={
                course.isAllLoops
                  ? t('files.choice.allLoops')
                  : (course.name ?? t('files.choice.unnamed', {number: index + 1}))
              }
              trailing={<SelectionIcon isSelected={course === selectedCourse} />}
            />
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}
