import { adjustValueForCondition, CATEGORIES } from '@fairsies/contract';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';

import { CATEGORY_ICONS, CATEGORY_LABELS } from '../../config/labels';
import { validateItemForm, type ItemFormFields, type ItemFormValues } from '../../utils/itemForm';
import { showToast } from '../../utils/showToast';
import { Card, PickerField, TextField } from '../Common';
import ConditionField from './ConditionField';
import ValueField from './ValueField';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

type TextFieldName = 'title' | 'value' | 'description';

export interface ItemFormHandle {
  /** Returns the values. If a field is invalid, shows the errors, focuses it and returns null. */
  submit(): ItemFormValues | null;
}

interface ItemFormProps {
  fields: ItemFormFields;
  currency: string;
  /** The suggested value for good condition. */
  suggestedValue?: number | null;
  valueLockReason?: string;
  /** Shown below the title. */
  titleAccessory?: ReactNode;
  onChange: (edits: Partial<ItemFormFields>) => void;
  ref: Ref<ItemFormHandle>;
}

/** The fields of Review and Edit. The caller owns their state, so that a draft outlives the form. */
export default function ItemForm({
  fields,
  currency,
  suggestedValue,
  valueLockReason,
  titleAccessory,
  onChange,
  ref,
}: ItemFormProps) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [blurredTexts, setBlurredTexts] = useState<Partial<ItemFormFields>>({});
  const titleRef = useRef<TextInput>(null);
  const valueRef = useRef<TextInput>(null);
  const descriptionRef = useRef<TextInput>(null);
  const { values, errors } = validateItemForm(fields, currency);

  useImperativeHandle(ref, () => ({
    submit() {
      setIsSubmitted(true);
      if (errors.title) titleRef.current?.focus();
      else if (errors.value) valueRef.current?.focus();
      else if (errors.description) descriptionRef.current?.focus();
      else {
        Keyboard.dismiss();
        // The picker cannot take focus, and its inline error may be scrolled out of view.
        if (errors.category) showToast({ type: 'error', title: 'Your item needs a category' });
      }
      return values;
    },
  }));

  const getTextFieldProps = (name: TextFieldName) => ({
    error:
      isSubmitted || (!!fields[name] && blurredTexts[name] === fields[name])
        ? errors[name]
        : undefined,
    onChangeText: (text: string) => onChange({ [name]: text }),
    onBlur: () => setBlurredTexts({ ...blurredTexts, [name]: fields[name] }),
  });

  return (
    <Card className="gap-gutter p-gutter">
      <View className="gap-1">
        <TextField
          ref={titleRef}
          label="Title"
          placeholder="What is it?"
          returnKeyType="done"
          value={fields.title}
          {...getTextFieldProps('title')}
        />
        {titleAccessory}
      </View>
      <PickerField
        label="Category"
        placeholder="Select"
        icon={fields.category ? `${CATEGORY_ICONS[fields.category]}-outline` : undefined}
        value={fields.category}
        options={CATEGORY_OPTIONS}
        error={isSubmitted ? errors.category : undefined}
        onChange={(category) => onChange({ category })}
      />
      <ValueField
        ref={valueRef}
        text={fields.value}
        currency={currency}
        suggestedValue={
          suggestedValue ? adjustValueForCondition(suggestedValue, fields.condition) : undefined
        }
        lockReason={valueLockReason}
        {...getTextFieldProps('value')}
      />
      <ConditionField value={fields.condition} onChange={(condition) => onChange({ condition })} />
      <TextField
        ref={descriptionRef}
        label="Description (optional)"
        placeholder="Size, age, marks: whatever you would want to know"
        multiline
        // iOS scrolls a multiline input above the keyboard only if it does not scroll itself.
        scrollEnabled={false}
        value={fields.description}
        {...getTextFieldProps('description')}
      />
    </Card>
  );
}
