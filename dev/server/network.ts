import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { ConfigurationError } from '@fairsies/server/config';

export async function isPortInUse(port: number, host: string): Promise<boolean> {
  const listener = createServer().listen(port, host);
  try {
    await once(listener, 'listening');
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
  await once(listener.close(), 'close');
  return false;
}

/** Returns the first port from `firstPort` on that is free on every address of `localhost`. */
export async function findAvailablePort(firstPort: number): Promise<number> {
  if (!Number.isInteger(firstPort) || firstPort < 1024 || firstPort > 65_535) {
    throw new ConfigurationError('Set PORT to a port number from 1024 to 65535.');
  }
  for (const host of ['127.0.0.1', '::1', '0.0.0.0']) {
    if (await isPortInUse(firstPort, host)) return findAvailablePort(firstPort + 1);
  }
  return firstPort;
}

export function getLanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address)
    throw new ConfigurationError(
      '--lan found no network address. Connect to a network, or set LAN_ADDRESS.',
    );
  return address;
}
