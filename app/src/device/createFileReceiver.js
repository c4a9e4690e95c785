import {z} from 'zod';

// The native code joins files into one such link.
const LINK_PREFIX = 'ridgepace-files:';
// Any Android app can send one, so it may not name the app's own files.
const androidFilesSchema = z.array(
  z.object({
    uri: z.string().startsWith('content://'),
    name: z.string().optional(),
    size: z.number().optional(),
  }),
);
// iOS puts a copy there. Opening a file moves it, so no other path is accepted.
const IOS_INBOX_PATTERN = /^file:\/\/.*[/-]Inbox\/([^/]+)$/;

// While the app runs, iOS sends one link for each file that is shared.
const BATCH_WINDOW_MS = 50;

const decodeLinkText = url =>
  url.startsWith(LINK_PREFIX) ? decodeURIComponent(url.slice(LINK_PREFIX.length)) : null;

const listAndroidFiles = url => androidFilesSchema.parse(JSON.parse(decodeLinkText(url) ?? '[]'));

function listIosFiles(url) {
  return (decodeLinkText(url)?.split(' ') ?? [url]).flatMap(uri => {
    const [, encodedName] = uri.match(IOS_INBOX_PATTERN) ?? [];
    return encodedName ? [{uri, name: decodeURIComponent(encodedName)}] : [];
  });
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
