import {z} from 'zod';

// Any app can send such a link, so it may not name the app's own files.
const ANDROID_LINK_PREFIX = 'ridgepace-files:';
const androidFilesSchema = z.array(
  z.object({
    uri: z.string().startsWith('content://'),
    name: z.string().optional(),
    size: z.number().optional(),
  }),
);
// iOS puts a copy there. Opening a file moves it, so no other path is accepted.
const IOS_INBOX_PATTERN = /^file:\/\/.*[/-]Inbox\/([^/]+)$/;

// iOS sends one link for each file that is shared.
const BATCH_WINDOW_MS = 50;

function listAndroidFiles(url) {
  if (!url.startsWith(ANDROID_LINK_PREFIX)) return [];
  const text = decodeURIComponent(url.slice(ANDROID_LINK_PREFIX.length));
  return androidFilesSchema.parse(JSON.parse(text));
}

function listIosFiles(url) {
  const [, encodedName] = url.match(IOS_INBOX_PATTERN) ?? [];
  return encodedName ? [{uri: url, name: decodeURIComponent(encodedName)}] : [];
}

/** The files that other apps open with this one or share to it, in the form of `filePicker`. */
export function createFileReceiver({linking, filePicker, logger, platform}) {
  const listFiles = platform === 'android' ? listAndroidFiles : listIosFiles;
  return {
    /** Calls `listener(files)` for each delivery, including the one that launched the app. */
    subscribeToFiles(listener) {
      const pendingFiles = [];
      let timer;
      async function deliverFiles(urlPromise) {
        const files = listFiles((await urlPromise) ?? '');
        if (files.length === 0) return;
        pendingFiles.push(...files.map(filePicker.createFile));
        const flushFiles = () => listener(pendingFiles.splice(0));
        clearTimeout(timer);
        if (platform === 'android') flushFiles();
        else timer = setTimeout(flushFiles, BATCH_WINDOW_MS);
      }
      const handleUrl = url => deliverFiles(url).catch(logger.createErrorHandler('files:receive'));
      handleUrl(linking.getInitialUrl());
      return linking.subscribeToUrls(handleUrl);
    },
  };
}
