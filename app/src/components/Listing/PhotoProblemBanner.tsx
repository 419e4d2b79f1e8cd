import { Linking } from 'react-native';

import type { PhotoProblem } from '../../services/photoPicker';
import { Banner } from '../Common';

export default function PhotoProblemBanner({ problem }: { problem: PhotoProblem | null }) {
  if (!problem) return null;
  const settingsAction = { label: 'Open Settings', onPress: () => void Linking.openSettings() };
  return (
    <Banner
      tone="error"
      message={problem.message}
      action={problem.needsSettings ? settingsAction : undefined}
    />
  );
}
