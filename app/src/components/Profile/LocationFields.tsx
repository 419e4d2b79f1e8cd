import { getCountryCurrency, type City } from '@fairsies/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { COUNTRY_OPTIONS, getCountryName } from '../../config/countries';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { getApproximatePosition } from '../../services/locationService';
import { Button, FormField, PickerField, SelectField } from '../Common';
import CitySheet from './CitySheet';
import RadiusChips from './RadiusChips';

export default function LocationFields({ profile }: { profile: ProfileForm }) {
  const { control } = profile.form;
  const location = useController({ control, name: 'location' });
  const country = useController({ control, name: 'country' });
  const radius = useController({ control, name: 'radiusKm' });
  const [isCitySheetVisible, setIsCitySheetVisible] = useState(false);
  const positionRequest = useMutation({ mutationFn: getApproximatePosition });
  const countryCode = country.field.value;

  const handleLocate = () =>
    positionRequest.mutate(undefined, {
      onSuccess: (position) =>
        position ? location.field.onChange(position) : setIsCitySheetVisible(true),
    });
  const handleCitySelect = (city: City) => {
    // A position that arrives later must not replace the chosen city.
    positionRequest.reset();
    location.field.onChange({ lat: city.lat, lng: city.lng, city: city.name });
    if (getCountryName(city.country)) country.field.onChange(city.country);
    setIsCitySheetVisible(false);
  };

  return (
    <>
      <View className="gap-2">
        <SelectField
          label="Location"
          icon="location-outline"
          placeholder="Choose a city"
          valueLabel={location.field.value && (location.field.value.city ?? 'Your current area')}
          error={location.fieldState.error?.message}
          onPress={() => setIsCitySheetVisible(true)}
        />
        <Button
          label="Use my location"
          icon="navigate-outline"
          variant="secondary"
          size="small"
          isLoading={positionRequest.isPending}
          onPress={handleLocate}
        />
      </View>
      <PickerField
        label="Country"
        icon="globe-outline"
        placeholder="Choose a country"
        options={COUNTRY_OPTIONS}
        value={countryCode}
        hint={countryCode && `Items you list are valued in ${getCountryCurrency(countryCode)}.`}
        error={country.fieldState.error?.message}
        onChange={country.field.onChange}
      />
      <FormField label="Search radius">
        <RadiusChips radiusKm={radius.field.value} onChange={radius.field.onChange} />
      </FormField>
      <CitySheet
        isVisible={isCitySheetVisible}
        country={countryCode}
        notice={
          positionRequest.data === null
            ? "We couldn't get your location. Choose your city instead."
            : undefined
        }
        onSelect={handleCitySelect}
        onClose={() => setIsCitySheetVisible(false)}
      />
    </>
  );
}
