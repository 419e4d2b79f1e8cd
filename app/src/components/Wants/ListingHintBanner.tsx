import { useStartListing } from '../../hooks/useListing';
import { useListingHint } from '../../hooks/useWants';
import { formatValue } from '../../utils/formatValue';
import { Banner } from '../Common';

/** Says what to list next, when the member has wants that none of their items is fair for. */
export default function ListingHintBanner({ className }: { className?: string }) {
  const hint = useListingHint();
  const startListing = useStartListing();
  if (!hint) return null;

  return (
    <Banner
      tone="reminder"
      icon="bulb-outline"
      message={`Something worth about ${formatValue(hint)} would be fair for ${hint.wantCount} of your wants`}
      action={{ label: 'List', onPress: startListing }}
      className={className}
    />
  );
}
