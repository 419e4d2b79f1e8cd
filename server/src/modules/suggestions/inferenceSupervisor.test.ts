import { expect, it, onTestFinished, vi } from 'vitest';

import { superviseInference } from './inferenceSupervisor';

function startSupervisor(options = {}) {
  const statuses = [];
  const suggester = superviseInference({
    workerLocation: { workerName: 'fixtures/scriptedInference', parentUrl: import.meta.url },
    prepareModel: async () => 'model',
    inferenceTimeoutMs: 30_000,
    maxQueueLength: 3,
    onStatusChange: (status) => statuses.push(status),
    ...options,
  });
  onTestFinished(() => suggester.close());
  return {
    suggester,
    statuses,
    sendCommand: (command, signal?) => suggester.recognizeItem(Buffer.from(command), signal),
    waitUntilReady: (readyCount = 1) =>
      vi.waitUntil(() => statuses.filter(({ state }) => state === 'ready').length === readyCount, {
        timeout: 40_000,
      }),
  };
}

it('rejects while the model downloads, and answers once it is ready', async () => {
  let finishDownload;
  const { statuses, sendCommand, waitUntilReady } = startSupervisor({
    prepareModel({ onProgress }) {
      onProgress(0.5);
      return new Promise((resolve) => (finishDownload = resolve));
    },
  });

  await expect(sendCommand('Mug')).rejects.toThrow('state is downloading');
  finishDownload('model');
  await waitUntilReady();

  expect(await sendCommand('Mug')).toMatchObject({ title: 'Mug' });
  expect(statuses).toEqual([
    { state: 'downloading', progress: 0.5 },
    { state: 'loading' },
    { state: 'ready' },
  ]);
});

it('reports and retries a failed download and a failed load', async () => {
  const { statuses, waitUntilReady } = startSupervisor({
    prepareModel: vi
      .fn()
      .mockRejectedValueOnce(new Error('HTTP status 503'))
      .mockResolvedValueOnce('unloadable')
      .mockResolvedValue('model'),
  });

  await waitUntilReady();

  expect(statuses.flatMap(({ reason }) => reason ?? [])).toEqual([
    'HTTP status 503',
    'modelPath is unloadable',
  ]);
});

it('keeps the process when one photo fails', async () => {
  const { sendCommand, waitUntilReady } = startSupervisor();
  await waitUntilReady();

  await expect(sendCommand('throw')).rejects.toThrow('photo is unreadable');

  expect(await sendCommand('Mug')).toMatchObject({ valueUsd: 2 });
});

it.each([
  ['crash', 'exited'],
  ['hang', 'timed out after 3000 ms'],
])('rejects the queue after a %s, and restarts the process', async (command, expectedMessage) => {
  const { suggester, sendCommand, waitUntilReady } = startSupervisor({ inferenceTimeoutMs: 3000 });
  await waitUntilReady();
  const processId = suggester.getProcessId();

  await Promise.all([
    expect(sendCommand(command)).rejects.toThrow(expectedMessage),
    expect(sendCommand('Queued')).rejects.toThrow(expectedMessage),
  ]);
  await waitUntilReady(2);

  expect(await sendCommand('Mug')).toMatchObject({ title: 'Mug', valueUsd: 1 });
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});

it('restarts a process that is killed while idle', async () => {
  const { suggester, sendCommand, waitUntilReady } = startSupervisor();
  await waitUntilReady();

  process.kill(suggester.getProcessId(), 'SIGKILL');
  await waitUntilReady(2);

  expect(await sendCommand('Mug')).toMatchObject({ title: 'Mug' });
});

it('rejects photos beyond the queue limit and answers the rest', async () => {
  const { sendCommand, waitUntilReady } = startSupervisor();
  await waitUntilReady();

  const results = await Promise.allSettled(
    ['A', 'B', 'C', 'D', 'E'].map((title) => sendCommand(title)),
  );

  expect(results.map(({ value, reason }) => value?.title ?? reason.message)).toEqual([
    'A',
    'B',
    'C',
    'D',
    'The inference queue is at its limit of 3 photos',
  ]);
});

it('skips a queued photo whose caller has stopped waiting', async () => {
  const { sendCommand, waitUntilReady } = startSupervisor();
  await waitUntilReady();
  const controller = new AbortController();

  const results = Promise.allSettled([
    sendCommand('A'),
    sendCommand('B', controller.signal),
    sendCommand('C'),
  ]);
  controller.abort();

  expect((await results).map(({ value }) => value?.valueUsd)).toEqual([1, undefined, 2]);
});

it('ends the process on close', async () => {
  const { suggester, sendCommand, waitUntilReady } = startSupervisor();
  await waitUntilReady();
  const processId = suggester.getProcessId();

  await suggester.close();

  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
  await expect(sendCommand('Mug')).rejects.toThrow('state is unavailable');
});
