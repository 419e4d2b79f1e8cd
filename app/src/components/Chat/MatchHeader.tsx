import type { Match } from '@fairsies/contract';
import { View } from 'react-native';

import { Banner, Card, Icon } from '../Common';
import ItemPreview from '../Item/ItemPreview';
import MatchActions from './MatchActions';

export default function MatchHeader({ match }: { match: Match }) {
  return (
    <Card className="mx-gutter gap-2.5 p-2.5">
      <View className="flex-row items-center gap-1.5">
        <ItemPreview item={match.myItem} caption="You give" />
        <Icon name="swap-horizontal" size={18} color="accent" />
        <ItemPreview item={match.theirItem} caption="You get" />
      </View>
      {match.status === 'open' && <MatchActions match={match} />}
      {match.status === 'swapped' && (
        <Banner tone="fair" icon="checkmark-circle" message="Swap complete. Enjoy!" />
      )}
    </Card>
  );
}
