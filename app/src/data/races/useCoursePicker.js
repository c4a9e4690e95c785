import {useEffect, useRef, useState} from 'react';
import {useServices} from '../contexts.js';
import {pickCourses, readCourses} from './pickCourse.js';

/** `parsedFraction` is null unless a large file is being parsed. Unmounting stops the parse. */
export function useCoursePicker() {
  const services = useServices();
  const [parsedFraction, setParsedFraction] = useState(null);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  return {
    parsedFraction,
    /** Resolves to the courses in `file`, or without one in the file that the runner picks. */
    loadCourses(file) {
      abortControllerRef.current = new AbortController();
      const {signal} = abortControllerRef.current;
      const options = {signal, onProgress: setParsedFraction};
      const loading = file ? readCourses(services, file, options) : pickCourses(services, options);
      return loading.finally(() => setParsedFraction(null));
    },
  };
}
