import { PLATFORMS, type DevicePlatform } from '@fairsies/contract';
import { Platform } from 'react-native';

export function getDevicePlatform(): DevicePlatform {
  return PLATFORMS.find((platform) => platform === Platform.OS) ?? 'web';
}
