const MAX_BATCH_SIZE = 128;

/**
 * Lets calls that arrive together share one run of `run(items)`, which returns a result for each.
 * Nothing waits for a batch to fill: a call leaves in the same turn of the event loop if a lane is
 * free. Items that share a key never run together, and keep their order.
 */
export function createBatcher({ run, keyOf, lanes }) {
  const running = new Set();
  let waiting = [];
  let freeLanes = lanes;
  let scheduled = false;

  function takeBatch() {
    const batch = [];
    waiting = waiting.filter((call) => {
      if (batch.length === MAX_BATCH_SIZE || running.has(call.key)) return true;
      running.add(call.key);
      batch.push(call);
      return false;
    });
    return batch;
  }

  async function dispatch() {
    scheduled = false;
    const batch = takeBatch();
    if (batch.length === 0) return;
    freeLanes -= 1;
    if (batch.length === MAX_BATCH_SIZE) schedule();
    try {
      const results = await run(batch.map((call) => call.item));
      batch.forEach((call, index) => call.resolve(results[index]));
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
    for (const call of batch) running.delete(call.key);
    freeLanes += 1;
    schedule();
  }

  function schedule() {
    if (scheduled || freeLanes === 0 || waiting.length === 0) return;
    scheduled = true;
    setImmediate(dispatch);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, key: keyOf(item), resolve, reject });
      schedule();
    });
}
