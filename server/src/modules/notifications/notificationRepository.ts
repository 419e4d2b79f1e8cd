import { and, eq, isNotNull } from 'drizzle-orm';

import { isAnyOf, type Database } from '../../infrastructure/database/database';
import { devices, members, type DeviceRow } from '../../infrastructure/database/schema';

export async function findDevice(
  database: Database,
  deviceId: string,
): Promise<DeviceRow | undefined> {
  const [device] = await database.select().from(devices).where(eq(devices.id, deviceId));
  return device;
}

export async function updatePushHandle(
  transaction: Database,
  deviceId: string,
  pushHandle: string | null,
): Promise<void> {
  // A handle names a phone, so an earlier session on that phone must stop receiving through it.
  if (pushHandle)
    await transaction
      .update(devices)
      .set({ pushHandle: null })
      .where(eq(devices.pushHandle, pushHandle));
  await transaction.update(devices).set({ pushHandle }).where(eq(devices.id, deviceId));
}

export function listPushDevices(
  database: Database,
  memberIds: string[],
  setting: 'notifyOnMatch' | 'notifyOnMessage',
): Promise<{ deviceId: string }[]> {
  return database
    .select({ deviceId: devices.id })
    .from(devices)
    .innerJoin(members, eq(members.id, devices.memberId))
    .where(
      and(isAnyOf(devices.memberId, memberIds), isNotNull(devices.pushHandle), members[setting]),
    );
}
