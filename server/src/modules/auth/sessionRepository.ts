import { eq } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import {
  devices,
  members,
  type DeviceRow,
  type MemberRow,
} from '../../infrastructure/database/schema';

export interface Caller {
  deviceId: string;
  member: MemberRow;
}

export async function insertDevice(
  database: Database,
  device: Pick<DeviceRow, 'memberId' | 'sessionId' | 'platform'>,
): Promise<void> {
  await database.insert(devices).values(device);
}

export async function findCaller(
  database: Database,
  sessionId: string,
): Promise<Caller | undefined> {
  const [caller] = await database
    .select({ deviceId: devices.id, member: members })
    .from(devices)
    .innerJoin(members, eq(members.id, devices.memberId))
    .where(eq(devices.sessionId, sessionId));
  return caller;
}

export function deleteDevices(
  database: Database,
  filter: { deviceId: string } | { memberId: string },
): Promise<DeviceRow[]> {
  return database
    .delete(devices)
    .where(
      'deviceId' in filter
        ? eq(devices.id, filter.deviceId)
        : eq(devices.memberId, filter.memberId),
    )
    .returning();
}
