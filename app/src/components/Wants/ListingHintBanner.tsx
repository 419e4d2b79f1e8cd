import { useStartListing } from '../../hooks/useListing';
import { useListingHint } from '../../hooks/useWants';
import { Banner } from '../Common';

export default function ListingHintBanner({ className }: { className?: string }) {
  const hint = useListingHint();
  const startListing = useStartListing();
  if (!hint) return null;

  return (
    <Banner
      tone="reminder"
      icon="bulb-outline"
      message={hint}
      action={{ label: 'List', onPress: startListing }}
      className={className}
    />
  );
}
