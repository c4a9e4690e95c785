import {useServices} from './contexts.js';

export function useDiagnosticLog() {
  const {logger, shareSheet} = useServices();
  return {
    shareLog: async () =>
      shareSheet.shareFile({
        fileName: 'ridgepace-log.txt',
        mimeType: 'text/plain',
        text: await logger.readLog(),
      }),
  };
}
