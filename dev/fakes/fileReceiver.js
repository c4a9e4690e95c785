import {createFileReceiver} from '../../app/src/device/createFileReceiver.js';

const buildLink = text => `ridgepace-files:${encodeURIComponent(text)}`;

/** The real adapter, with `deliverFiles` as the other app. A file is as for the fake picker's `queueFiles`. */
export function createFakeFileReceiver({linking, filePicker, logger, platform}) {
  let fileCount = 0;

  function buildAndroidLink(files) {
    const entries = files.map(file => ({
      uri: filePicker.addDocument({...file, uri: `content://mail/attachment/${fileCount++}`}),
      name: file.name,
      size: file.sizeBytes ?? file.bytes.length,
    }));
    return buildLink(JSON.stringify(entries));
  }

  const copyToInbox = file =>
    filePicker.addDocument({
      ...file,
      uri: `file:///Documents/Inbox/${encodeURIComponent(file.name)}`,
    });

  return {
    ...createFileReceiver({linking, filePicker, logger, platform}),
    /** With `isLaunch`, call it before the app is rendered. */
    deliverFiles(files, {isLaunch} = {}) {
      const urls = platform === 'android' ? [buildAndroidLink(files)] : files.map(copyToInbox);
      const launchUrl = urls.length > 1 ? buildLink(urls.join(' ')) : urls[0];
      if (isLaunch) linking.getInitialUrl = async () => launchUrl;
      else urls.forEach(linking.deliverUrl);
    },
  };
}
