const FEEDBACK_TYPES = {
  tick: 'impactLight',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createHaptics({hapticFeedback}) {
  return {
    playCue: cue => hapticFeedback.trigger(FEEDBACK_TYPES[cue], {enableVibrateFallback: true}),
  };
}
