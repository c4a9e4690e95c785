/** Lets pending renders and touches run before a long computation continues. */
export const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));
