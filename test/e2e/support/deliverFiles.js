/** Opens `textsByFileName` with the app, as another app's share sheet does. */
export const deliverFiles = (app, textsByFileName) =>
  app.page.evaluate(
    entries =>
      window.phone.services.fileReceiver.deliverFiles(
        entries.map(([name, text]) => ({name, bytes: new TextEncoder().encode(text)})),
      ),
    Object.entries(textsByFileName),
  );
