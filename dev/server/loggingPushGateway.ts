import type { PushGateway } from '@fairsies/server/infrastructure/pushGateway';

export function createLoggingPushGateway(): PushGateway {
  return {
    register: async ({ platform }) => console.log(`Push: registered a device (${platform})`),
    unregister: async ({ platform }) => console.log(`Push: unregistered a device (${platform})`),
    // JSON escapes the control characters that a member's text could send to the terminal.
    send: async ({ platform }, notification) =>
      console.log(`Push (${platform}): ${JSON.stringify(notification)}`),
  };
}
