import { TEXT_LIMITS, type City } from '@fairsies/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { getCountryName } from '../../config/countries';
import { useCitySearch } from '../../hooks/useCitySearch';
import {
  Banner,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryBoundary,
  Sheet,
  TextField,
} from '../Common';

interface CitySearchProps {
  country: string | undefined;
  notice?: string;
  onSelect: (city: City) => void;
}

interface CitySheetProps extends CitySearchProps {
  isVisible: boolean;
  onClose: () => void;
}

function CityResults({ query, country, onSelect }: CitySearchProps & { query: string }) {
  const citiesQuery = useCitySearch(query, country);

  return (
    <View className="-mx-gutter min-h-64">
      <QueryBoundary
        query={citiesQuery}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            icon="map-outline"
            title="No city by that name"
            message="Check the spelling, or try a larger town nearby."
          />
        }
      >
        {(cities) =>
          cities.map((city) => (
            <ListRow
              key={city.id}
              icon="location-outline"
              label={city.name}
              description={[city.region, getCountryName(city.country)].filter(Boolean).join(', ')}
              onPress={() => onSelect(city)}
            />
          ))
        }
      </QueryBoundary>
    </View>
  );
}

function CitySearch({ notice, ...resultProps }: CitySearchProps) {
  const [text, setText] = useState('');
  const query = text.trim();

  return (
    <>
      {!!notice && <Banner tone="reminder" message={notice} />}
      <TextField
        label="City or town"
        icon="search"
        placeholder="Search"
        hint="Place names from GeoNames."
        value={text}
        maxLength={TEXT_LIMITS.city.max}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
      />
      {query !== '' && <CityResults query={query} {...resultProps} />}
    </>
  );
}

export default function CitySheet({ isVisible, onClose, ...searchProps }: CitySheetProps) {
  return (
    <Sheet isVisible={isVisible} title="Choose your city" isFullHeight onClose={onClose}>
      <CitySearch {...searchProps} />
    </Sheet>
  );
}
