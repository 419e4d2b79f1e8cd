import { Image } from 'expo-image';

import logoImage from '../../../assets/logo.png';

export default function Logo({ size }: { size: number }) {
  return <Image source={logoImage} accessibilityLabel="" style={{ width: size, height: size }} />;
}
