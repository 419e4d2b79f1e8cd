import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { prepareModel } from './modelStore';

const WEIGHTS = 'abcdefghij'.repeat(100);
const CONVERTED = WEIGHTS.toUpperCase();

let directory, hub, handleRequest, source;

function serveWeights(request, response) {
  const offset = Number(request.headers.range?.match(/\d+/)[0] ?? 0);
  response.writeHead(offset > 0 ? 206 : 200).end(WEIGHTS.slice(offset));
}

function serveFirstBytes(_, response) {
  response.writeHead(200, { 'content-length': WEIGHTS.length }).write(WEIGHTS.slice(0, 333));
}

function waitForFirstBytes() {
  return vi.waitFor(
    async () => expect((await stat(join(directory, 'model.safetensors.partial'))).size).toBe(333),
    20_000,
  );
}

async function readPreparedModel(options?) {
  return readFile(await prepareModel(source, directory, options), 'utf8');
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'fairsies-model-'));
  handleRequest = vi.fn(serveWeights);
  hub = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  source = {
    weights: {
      url: `http://127.0.0.1:${hub.address().port}/model.safetensors`,
      byteLength: WEIGHTS.length,
      sha256: createHash('sha256').update(WEIGHTS).digest('hex'),
    },
    convertedFileName: 'image.ort',
    convertWeights: vi.fn(async ({ weightsPath, outputPath }) =>
      writeFile(outputPath, (await readFile(weightsPath, 'utf8')).toUpperCase()),
    ),
  };
});

afterEach(async () => {
  hub.close().closeAllConnections();
  await rm(directory, { recursive: true });
});

it('downloads and converts once when several servers share the directory', async () => {
  const models = await Promise.all([readPreparedModel(), readPreparedModel(), readPreparedModel()]);

  expect([...models, await readPreparedModel()]).toEqual(Array(4).fill(CONVERTED));
  expect(handleRequest).toHaveBeenCalledOnce();
  expect(source.convertWeights).toHaveBeenCalledOnce();
  expect(await readdir(directory)).toEqual(['image.ort', 'image.ort.sha256', 'model.safetensors']);
});

it("uses an operator's copy of the weights without a request", async () => {
  await writeFile(join(directory, 'model.safetensors'), WEIGHTS);

  expect(await readPreparedModel()).toBe(CONVERTED);
  expect(handleRequest).not.toHaveBeenCalled();
});

it('never converts an interrupted download, and resumes it', async () => {
  handleRequest.mockImplementationOnce(serveFirstBytes);
  const onProgress = vi.fn();
  const preparation = readPreparedModel({ onProgress });
  await waitForFirstBytes();
  hub.closeAllConnections();

  await expect(preparation).rejects.toThrow('Download of');
  expect(source.convertWeights).not.toHaveBeenCalled();

  expect(await readPreparedModel({ onProgress })).toBe(CONVERTED);
  expect(handleRequest.mock.calls[1][0].headers.range).toBe('bytes=333-');
  expect(onProgress.mock.calls.flat()).toEqual([0.33, 1]);
});

it('starts over when the hub ignores the range', async () => {
  await writeFile(join(directory, 'model.safetensors.partial'), WEIGHTS.slice(0, 333));
  handleRequest.mockImplementationOnce((_, response) => response.end(WEIGHTS));

  expect(await readPreparedModel()).toBe(CONVERTED);
});

it.each([
  ['corrupt bytes', 200, 'x'.repeat(1000), 'has SHA-256'],
  ["a proxy's page", 200, '<html>Sign in</html>', 'has SHA-256'],
  ['an oversized body', 200, 'x'.repeat(1001), 'exceeds 1000 bytes'],
  ['a refusal', 403, '', 'HTTP status 403'],
])('rejects %s, and succeeds on the next attempt', async (_, status, body, expectedMessage) => {
  handleRequest.mockImplementationOnce((_, response) => response.writeHead(status).end(body));

  await expect(readPreparedModel()).rejects.toThrow(expectedMessage);
  expect(await readdir(directory)).not.toContain('model.safetensors');

  expect(await readPreparedModel()).toBe(CONVERTED);
});

it('repairs corrupt weights and a corrupt converted model', async () => {
  await readPreparedModel();
  await writeFile(join(directory, 'model.safetensors'), 'x'.repeat(1000));
  await writeFile(join(directory, 'image.ort'), 'X'.repeat(1000));

  expect(await readPreparedModel()).toBe(CONVERTED);
});

it('never serves the output of an interrupted conversion', async () => {
  source.convertWeights.mockImplementationOnce(async ({ outputPath }) => {
    await writeFile(outputPath, 'ABC');
    throw new Error('conversionWorker exited');
  });

  await expect(readPreparedModel()).rejects.toThrow('exited');

  expect(await readPreparedModel()).toBe(CONVERTED);
});

it('takes over the lock of a dead process', async () => {
  await mkdir(join(directory, '.lock'));
  await utimes(join(directory, '.lock'), 0, 0);

  expect(await readPreparedModel()).toBe(CONVERTED);
});

it('stops a stalled download on abort and releases the lock', async () => {
  handleRequest.mockImplementationOnce(serveFirstBytes);
  const controller = new AbortController();
  const preparation = readPreparedModel({ signal: controller.signal });
  await waitForFirstBytes();

  controller.abort();

  await expect(preparation).rejects.toThrow('aborted');
  expect(await readdir(directory)).toEqual(['model.safetensors.partial']);
});
