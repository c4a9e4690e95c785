import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 700;

export const getPhoneWindow = () => document.getElementById('phone').contentWindow;

/** `window.phone` of the framed app; undefined while it loads. */
export const getPhone = () => getPhoneWindow().phone;

/** Calls `backend.controls[name](...controlArguments)` in the dev backend. */
export async function callControl(name, ...controlArguments) {
  const response = await fetch(`/controls/${name}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(controlArguments),
  });
  return (await response.json()).result;
}

/** Polls the module-level function `readValue`, because the fakes emit no events. */
export function usePolledValue(readValue) {
  const [state, setState] = useState({});
  useEffect(() => {
    // A failed read, as during a restart, keeps the last value.
    const pollValue = () =>
      Promise.resolve()
        .then(readValue)
        .then(
          value => setState({value}),
          () => {},
        );
    pollValue();
    const timer = setInterval(pollValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);
  return state.value;
}
