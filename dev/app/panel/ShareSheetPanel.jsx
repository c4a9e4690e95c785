import {chooseBrowserFiles} from '../browserDevice.js';
import {getPhone, usePolledValue} from './controls.js';

const readSharedItems = () => [...getPhone().services.shareSheet.sharedItems];

function openSharedFile({fileName, mimeType, text, bytes}) {
  const type = bytes ? mimeType : `${mimeType};charset=utf-8`;
  const href = URL.createObjectURL(new Blob([bytes ?? text], {type}));
  const attributes = mimeType === 'text/html' ? {target: '_blank'} : {download: fileName};
  Object.assign(document.createElement('a'), {href, ...attributes}).click();
}

async function deliverFiles() {
  const files = await chooseBrowserFiles({allowMultiple: true});
  if (files.length > 0) getPhone().services.fileReceiver.deliverFiles(files);
}

function SharedItem({item}) {
  if (item.fileName) return <button onClick={() => openSharedFile(item)}>{item.fileName}</button>;
  const url = item.message.match(/https?:\/\/\S+/g)?.at(-1);
  return (
    <p>
      {item.message}{' '}
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          Open link
        </a>
      )}
    </p>
  );
}

export function ShareSheetPanel() {
  const items = usePolledValue(readSharedItems) ?? [];
  return (
    <section>
      <h2>Share sheet</h2>
      <div className="row">
        <button onClick={deliverFiles}>Open files with Ridgepace…</button>
      </div>
      {items.length === 0 && <p>Links and files that the app shares appear here.</p>}
      {items.map((item, index) => (
        <SharedItem key={index} item={item} />
      ))}
    </section>
  );
}
