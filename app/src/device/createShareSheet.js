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
  return {
    async shareText({title, message}) {
      await share.open({title, subject: title, message, failOnCancel: false});
    },
    async shareFile({fileName, mimeType, text}) {
      // The receiving app may read the file after the sheet closes, so it is kept until the next share.
      const directory = `${fileSystem.CachesDirectoryPath}/exports`;
      if (await fileSystem.exists(directory)) await fileSystem.unlink(directory);
      await fileSystem.mkdir(directory);
      const filePath = `${directory}/${convertToAsciiFileName(fileName)}`;
      await fileSystem.writeFile(filePath, text, 'utf8');
      await share.open({url: `file://${filePath}`, type: mimeType, failOnCancel: false});
    },
  };
}
