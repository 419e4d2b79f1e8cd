import { RADIUS_STEPS_KM } from '@fairsies/contract';
import { View } from 'react-native';

import { Chip } from '../Common';

interface RadiusChipsProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export default function RadiusChips({ radiusKm, onChange }: RadiusChipsProps) {
  const optionsKm = [...new Set([...RADIUS_STEPS_KM, radiusKm])].sort(
    (first, second) => first - second,
  );

  return (
    <View role="radiogroup" aria-label="Search radius" className="flex-row flex-wrap gap-x-2">
      {optionsKm.map((optionKm) => (
        <Chip
          key={optionKm}
          label={`${optionKm} km`}
          isSelected={optionKm === radiusKm}
          onPress={() => onChange(optionKm)}
          className="min-w-[30%] grow"
        />
      ))}
    </View>
  );
}
