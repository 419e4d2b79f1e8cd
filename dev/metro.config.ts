import { getDefaultConfig } from 'expo/metro-config';
import { withNativeWind } from 'nativewind/metro';

export default withNativeWind(getDefaultConfig(__dirname), {
  input: require.resolve('@fairsies/app/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
