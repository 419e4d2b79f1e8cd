import { RADIUS_STEPS_KM } from '@fairsies/contract';
import { View } from 'react-native';

import { useMember } from '../../context/AccountContext';
import { RadioRow, Sheet } from '../Common';

interface RadiusSheetProps {
  isVisible: boolean;
  selectedRadiusKm: number;
  onSelect: (radiusKm: number) => void;
  onClose: () => void;
}

export default function RadiusSheet({
  selectedRadiusKm,
  onSelect,
  ...sheetProps
}: RadiusSheetProps) {
  const member = useMember();
  const radiusOptions = [...new Set([...RADIUS_STEPS_KM, member.radiusKm])].sort((a, b) => a - b);

  return (
    <Sheet title="Show items within" {...sheetProps}>
      <View role="radiogroup" aria-label="Radius" className="gap-2">
        {radiusOptions.map((radiusKm) => (
          <RadioRow
            key={radiusKm}
            label={`${radiusKm} km`}
            isSelected={radiusKm === selectedRadiusKm}
            onPress={() => {
              onSelect(radiusKm);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
