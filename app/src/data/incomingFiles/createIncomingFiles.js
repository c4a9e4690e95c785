import {detectFilePurposeInSteps, detectFormat} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {runStepsAsync} from '../../lib/runStepsAsync.js';

// Reading a larger file twice would take longer than a question.
const MAX_INSPECTED_BYTES = 4e6;
const HEAD_BYTES = 512;

/** 'course', 'activity' or null. The activity import also reads exports and lists, and explains a refusal. */
async function detectPurpose({clock, logger}, {files, readers}) {
  if (readers.length > 1) return 'activity';
  const {readRange, sizeBytes} = await readers[0];
  if (sizeBytes > MAX_INSPECTED_BYTES) {
    // Its pictures make it large.
    if (/\.kmz$/i.test(files[0].name)) return 'course';
    const format = detectFormat(await readRange(0, HEAD_BYTES));
    return format === 'xml' || format === 'json' ? null : 'activity';
  }
  return runStepsAsync(detectFilePurposeInSteps(await readRange(0, sizeBytes)), {clock}).catch(
    logger.createErrorHandler('files:detectPurpose', 'activity'),
  );
}

/**
 * Holds the files that other apps deliver until a signed-in runner has decided on them. `store` has
 * `deliveries`, each `{id, files, isPresented}`.
 */
export function createIncomingFiles(services) {
  const store = createStore(() => ({deliveries: []}));
  const getDelivery = id => store.getState().deliveries.find(delivery => delivery.id === id);
  const updateDeliveries = update =>
    store.setState(state => ({deliveries: update(state.deliveries)}));
  let deliveryCount = 0;

  function addDelivery(files) {
    // Opening copies the file, at once, because the sender's permission to read it is temporary.
    const readers = files.map(file => file.open());
    const opening = Promise.allSettled(readers);
    const delivery = {id: ++deliveryCount, files, readers, opening, isPresented: false};
    updateDeliveries(deliveries => [...deliveries, delivery]);
  }

  return {
    store,
    subscribeToDeliveries: () => services.fileReceiver.subscribeToFiles(addDelivery),
    detectPurpose: id => detectPurpose(services, getDelivery(id)),

    markPresented: id =>
      updateDeliveries(deliveries =>
        deliveries.map(delivery =>
          delivery.id === id ? {...delivery, isPresented: true} : delivery,
        ),
      ),

    /** Removes the delivery, awaits `readFiles(files)` and deletes the copies. A second call does nothing. */
    async consumeDelivery(id, readFiles) {
      const delivery = getDelivery(id);
      if (!delivery) return;
      updateDeliveries(deliveries => deliveries.filter(other => other !== delivery));
      try {
        await readFiles?.(delivery.files);
      } finally {
        for (const {value: reader} of await delivery.opening) await reader?.close();
      }
    },
  };
}
