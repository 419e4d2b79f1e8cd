import { EmptyState, PagedList, ScreenLayout } from '../../components/Common';
import ListingHintBanner from '../../components/Wants/ListingHintBanner';
import WantRow from '../../components/Wants/WantRow';
import { useAccount } from '../../context/AccountContext';
import { useWants } from '../../hooks/useWants';
import type { RootScreenProps } from '../../navigation/types';

export default function WantsScreen({ navigation }: RootScreenProps<'Wants'>) {
  const { deck } = useAccount();
  const wantsQuery = useWants();

  return (
    <ScreenLayout
      title="Wants"
      onBack={navigation.goBack}
      offlineMessage="You're offline. New wants show here later."
    >
      <ListingHintBanner className="mx-gutter mb-3" />
      <PagedList
        query={wantsQuery}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No wants yet"
            message="Swipe right on things you like. Their owners only learn who you are when you match."
            action={{ label: 'Start swiping', onPress: navigation.goBack }}
          />
        }
        renderRow={(want) => (
          <WantRow
            want={want}
            onPress={() => navigation.navigate('ItemDetail', { want })}
            onRemove={() => deck.removeWant(want.id)}
            onOpenChat={(matchId) => navigation.navigate('Chat', { matchId })}
          />
        )}
      />
    </ScreenLayout>
  );
}
