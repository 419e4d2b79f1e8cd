import { useWindowDimensions, View } from 'react-native';

import { LISTING_OFFLINE_MESSAGE } from '../../config/labels';
import { useAccount } from '../../context/AccountContext';
import type { PhotoProblem } from '../../services/photoPicker';
import { Button, Icon, ScreenLayout, Text } from '../Common';
import PhotoProblemBanner from './PhotoProblemBanner';

/** About what the header, the buttons and the tab bar take. */
const CHROME_HEIGHT = 280;
const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

export default function PhotoStep({ problem }: { problem: PhotoProblem | null }) {
  const { listing } = useAccount();
  const viewfinderSize = Math.max((useWindowDimensions().height - CHROME_HEIGHT) / 3, 64);

  return (
    <ScreenLayout
      title="New listing"
      offlineMessage={LISTING_OFFLINE_MESSAGE}
      isScrollable
      footer={
        <>
          <Button label="Take a photo" icon="camera" onPress={() => listing.addPhoto('camera')} />
          <Button
            label="Choose from library"
            icon="images-outline"
            variant="secondary"
            onPress={() => listing.addPhoto('library')}
          />
        </>
      }
    >
      <PhotoProblemBanner problem={problem} />
      <View className="grow items-center justify-center gap-2 rounded-card bg-accent-soft p-5">
        <View
          style={{ width: viewfinderSize, height: viewfinderSize }}
          className="mb-4 items-center justify-center"
        >
          {CORNER_CLASSES.map((className) => (
            <View key={className} className={`absolute h-1/4 w-1/4 border-accent ${className}`} />
          ))}
          <Icon name="shirt" size={viewfinderSize * 0.55} color="accent" />
        </View>
        <Text variant="headline" className="text-center">
          Start with one photo
        </Text>
        <Text color="secondary" className="max-w-72 text-center">
          Show one item in good light. We suggest its title, category and value.
        </Text>
      </View>
    </ScreenLayout>
  );
}
