import {toBase64} from '@exodus/bytes/base64.js';

// react-native-fs does not decode percent-escapes, so the name must be valid in a URL as it is.
function convertToAsciiFileName(fileName) {
  const asciiName = fileName
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.]+/g, '-');
  return asciiName.replace(/^-+|-+(?=\.)/g, '').replace(/^(?=\.)/, 'ridgepace');
}

/** Both methods resolve when the sheet closes, whether or not the runner shared anything. */
export function createShareSheet({share, fileSystem}) {
  const directory = `${fileSystem.CachesDirectoryPath}/exports`;

  async function deleteSharedFiles() {
    if (await fileSystem.exists(directory)) await fileSystem.unlink(directory);
  }

  return {
    deleteSharedFiles,
    async shareText({title, message}) {
      await share.open({title, subject: title, message, failOnCancel: false});
    },
    /** The content is `text`, `bytes` or, for a large file, what `writeContent(appendText)` appends. */
    async shareFile({fileName, mimeType, text = '', bytes, writeContent}) {
      // The receiving app may read the file after the sheet closes, so it is kept until the next share.
      await deleteSharedFiles();
      await fileSystem.mkdir(directory);
      const filePath = `${directory}/${convertToAsciiFileName(fileName)}`;
      if (bytes) await fileSystem.writeFile(filePath, toBase64(bytes), 'base64');
      else await fileSystem.writeFile(filePath, text, 'utf8');
      await writeContent?.(part => fileSystem.appendFile(filePath, part, 'utf8'));
      await share.open({url: `file://${filePath}`, type: mimeType, failOnCancel: false});
    },
  };
}
