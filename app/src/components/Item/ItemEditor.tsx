import { isWantInvalidated, type Item, type ItemUpdate } from '@fairsies/contract';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useDeleteItem, useUpdateItem } from '../../hooks/useMyItems';
import { getChangedFields, getItemFields, type ItemFormFields } from '../../utils/itemForm';
import { showErrorToast, showToast } from '../../utils/showToast';
import {
  Button,
  Card,
  ConfirmSheet,
  DiscardGuard,
  ErrorBanner,
  IconButton,
  ScreenLayout,
  Text,
} from '../Common';
import ItemForm, { type ItemFormHandle } from '../Listing/ItemForm';
import ItemHeading from './ItemHeading';
import ItemOverview from './ItemOverview';

interface ItemEditorProps {
  item: Item;
  onClose: () => void;
}

export default function ItemEditor({ item, onClose }: ItemEditorProps) {
  const saveMutation = useUpdateItem(item.id);
  const statusMutation = useUpdateItem(item.id);
  const deleteMutation = useDeleteItem(item.id);
  const formRef = useRef<ItemFormHandle>(null);
  const [edits, setEdits] = useState<Partial<ItemFormFields>>({});
  const [unconfirmedUpdate, setUnconfirmedUpdate] = useState<ItemUpdate | null>(null);
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);

  const isSaved = saveMutation.isSuccess;
  const isMatched = item.status === 'matched';
  const isPaused = item.status === 'paused';
  const isPausable = item.status === 'active' || isPaused;
  const isEditable = isPausable || isMatched;
  const savedFields = getItemFields(item);
  const fields = { ...savedFields, ...edits, ...(isMatched && { value: savedFields.value }) };

  // This runs after the render that disables DiscardGuard.
  useEffect(() => {
    if (isSaved) onClose();
  }, [isSaved, onClose]);

  const saveUpdate = (update: ItemUpdate) => {
    setUnconfirmedUpdate(null);
    saveMutation.mutate(update);
  };

  const handleSave = () => {
    const values = formRef.current?.submit();
    if (!values) return;
    const update = getChangedFields(item, values);
    if (!update) onClose();
    else if (item.minWantedValue !== null && isWantInvalidated(item.minWantedValue, values.value)) {
      setUnconfirmedUpdate(update);
    } else saveUpdate(update);
  };

  const handleDelete = () =>
    deleteMutation.mutateAsync().then(
      () => showToast({ type: 'success', title: 'Item deleted' }),
      () => undefined,
    );

  return (
    <ScreenLayout
      title={isEditable ? 'Edit item' : 'Your item'}
      onBack={onClose}
      isScrollable
      headerRight={
        <View className="flex-row items-center gap-1">
          {isPausable && (
            <Button
              label={isPaused ? 'Resume' : 'Pause'}
              icon={isPaused ? 'play-outline' : 'pause-outline'}
              variant="plain"
              size="small"
              isLoading={statusMutation.isPending}
              onPress={() =>
                statusMutation.mutate(
                  { status: isPaused ? 'active' : 'paused' },
                  { onError: showErrorToast },
                )
              }
            />
          )}
          <IconButton
            icon="trash-outline"
            color="error"
            accessibilityLabel="Delete"
            onPress={() => setIsDeleteSheetVisible(true)}
          />
        </View>
      }
      footer={
        isEditable && (
          <>
            <ErrorBanner error={saveMutation.error} />
            <Button label="Save" isLoading={saveMutation.isPending} onPress={handleSave} />
          </>
        )
      }
    >
      <ItemOverview item={item} />
      {isEditable ? (
        <ItemForm
          ref={formRef}
          fields={fields}
          currency={item.currency}
          suggestedValue={
            edits.value !== undefined && fields.category === item.aiCategory ? item.aiValue : null
          }
          valueLockReason={
            isMatched ? "The value can't change while this item is matched." : undefined
          }
          onChange={(changes) => setEdits({ ...edits, ...changes })}
        />
      ) : (
        <Card className="gap-3 p-gutter">
          <ItemHeading item={item} />
          {!!item.description && <Text>{item.description}</Text>}
        </Card>
      )}

      <DiscardGuard
        hasChanges={isEditable && !isSaved && getChangedFields(savedFields, fields) !== null}
      />
      <ConfirmSheet
        isVisible={unconfirmedUpdate !== null}
        title="Raise the value?"
        message="Some members wanted this item at less than half the new value. Their wants will be removed, and they may see the item again."
        confirmLabel="Raise value"
        onConfirm={() => unconfirmedUpdate && saveUpdate(unconfirmedUpdate)}
        onClose={() => setUnconfirmedUpdate(null)}
      />
      <ConfirmSheet
        isVisible={isDeleteSheetVisible}
        title="Delete this item?"
        message={`${isMatched ? 'This cancels its match. ' : ''}The item and its photo are removed for good.`}
        confirmLabel="Delete item"
        cancelLabel="Keep item"
        isDestructive
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={handleDelete}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </ScreenLayout>
  );
}
