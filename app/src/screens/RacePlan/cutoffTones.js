/** The tone, which is also a colour token, of each cut-off status. */
export const CUTOFF_TONES = {clear: 'accent', atRisk: 'warning', missed: 'danger'};
