import { getDefaultConfig } from 'expo/metro-config';
import { withNativeWind } from 'nativewind/metro';

// Expo and NativeWind declare their types against different copies of Metro.
const config = getDefaultConfig(__dirname) as unknown as Parameters<typeof withNativeWind>[0];

export default withNativeWind(config, {
  input: require.resolve('@fairsies/app/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
