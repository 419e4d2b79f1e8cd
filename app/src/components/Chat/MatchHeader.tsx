import type { Match } from '@fairsies/contract';
import { View } from 'react-native';

import { Banner, Icon } from '../Common';
import ItemPreview from '../Item/ItemPreview';
import MatchActions from './MatchActions';

export default function MatchHeader({ match }: { match: Match }) {
  return (
    <View className="gap-2.5 px-gutter pb-3">
      <View className="flex-row items-center gap-1 min-[360px]:gap-2">
        <ItemPreview item={match.myItem} caption="You give" />
        <Icon name="swap-horizontal" size={18} color="accent" />
        <ItemPreview item={match.theirItem} caption="You get" />
      </View>
      {match.status === 'open' && <MatchActions match={match} />}
      {match.status === 'swapped' && (
        <Banner tone="fair" icon="checkmark-circle" message="Swap complete. Enjoy!" />
      )}
    </View>
  );
}
