import { getValueUnit, isFairPair } from '@fairsies/contract';
import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFairCount } from '../../hooks/useFairCount';
import {
  extractCurrencySymbol,
  formatFairRange,
  formatNearbyCount,
  formatValue,
} from '../../utils/formatValue';
import { parseTypedValue } from '../../utils/parseTypedValue';
import { Banner, Icon, Text, TextField } from '../Common';

const CHECK_DELAY_MS = 700;

interface ValueFieldProps {
  text: string;
  currency: string;
  error?: string;
  /** The suggested value, adjusted for the condition. A value far from it gets a gentle check. */
  suggestedValue?: number;
  /** Makes the field read-only, and says why. */
  lockReason?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  ref: Ref<TextInput>;
}

export default function ValueField({
  text,
  currency,
  suggestedValue,
  lockReason,
  ...inputProps
}: ValueFieldProps) {
  const { value = null } = parseTypedValue(text, currency);
  const fairCount = useFairCount(lockReason ? null : value, currency);
  // Every value starts too low as it is typed, so the check waits for a pause.
  const settledValue = useDebouncedValue(value, CHECK_DELAY_MS);
  const suggestion = suggestedValue ? { value: suggestedValue, currency } : null;
  const isUnusual = (candidate: number | null) =>
    !!suggestion && candidate !== null && !isFairPair(suggestion, { value: candidate, currency });
  const countsThousands = getValueUnit(currency) === 1000;

  return (
    <View className="gap-2">
      <TextField
        label="Value"
        value={text}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        readOnly={!!lockReason}
        hint={lockReason}
        icon={lockReason ? 'lock-closed-outline' : undefined}
        prefix={extractCurrencySymbol(formatValue({ value: 1, currency }))}
        suffix={countsThousands ? '000' : undefined}
        style={countsThousands && { textAlign: 'right' }}
        {...inputProps}
      />
      {value !== null && !lockReason && (
        <>
          <View aria-live="polite" className="flex-row items-center gap-1.5">
            <Icon name="swap-horizontal" size={16} color="fair" />
            <Text variant="small" color="fair" className="flex-1">
              Matches items valued {formatFairRange({ value, currency })}
              {fairCount !== undefined && ` · ${formatNearbyCount(fairCount)} nearby`}
            </Text>
          </View>
          {suggestion && isUnusual(value) && isUnusual(settledValue) && (
            <Banner
              tone="reminder"
              message={`That's well ${value > suggestion.value ? 'above' : 'below'} our estimate of ${formatValue(suggestion)}. If it's right, keep it.`}
            />
          )}
        </>
      )}
    </View>
  );
}
