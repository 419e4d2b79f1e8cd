import { EmptyState, PagedList, ScreenLayout } from '../../components/Common';
import MatchRow from '../../components/Matches/MatchRow';
import { useMatches } from '../../hooks/useMatches';
import type { TabScreenProps } from '../../navigation/types';

export default function MatchesScreen({ navigation }: TabScreenProps<'Matches'>) {
  const matchesQuery = useMatches();

  return (
    <ScreenLayout title="Matches">
      <PagedList
        query={matchesQuery}
        renderRow={(match) => (
          <MatchRow
            match={match}
            onPress={() => navigation.navigate('Chat', { matchId: match.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No matches yet"
            message="When you and another member each want something of the other's, your chat opens here."
            action={{ label: 'Start swiping', onPress: () => navigation.navigate('Deck') }}
          />
        }
      />
    </ScreenLayout>
  );
}
