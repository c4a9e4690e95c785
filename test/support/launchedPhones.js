/** The phones that the current test file has launched. */
export const launchedPhones = [];
