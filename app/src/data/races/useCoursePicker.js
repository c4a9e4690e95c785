import {useEffect, useRef, useState} from 'react';
import {useServices} from '../contexts.js';
import {pickCourse} from './pickCourse.js';

/** `parsedFraction` is null unless a large file is being parsed. Unmounting stops the parse. */
export function useCoursePicker() {
  const services = useServices();
  const [parsedFraction, setParsedFraction] = useState(null);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  return {
    parsedFraction,
    pickCourse() {
      abortControllerRef.current = new AbortController();
      const {signal} = abortControllerRef.current;
      return pickCourse(services, {signal, onProgress: setParsedFraction}).finally(() =>
        setParsedFraction(null),
      );
    },
  };
}
