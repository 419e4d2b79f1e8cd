import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import ItemEditor from '../../components/Item/ItemEditor';
import { useMyItems } from '../../hooks/useMyItems';
import type { RootScreenProps } from '../../navigation/types';

export default function EditItemScreen({ navigation, route }: RootScreenProps<'EditItem'>) {
  const item = useMyItems().data?.find(({ id }) => id === route.params.itemId);
  const isFocused = useIsFocused();

  // The item was deleted, here or on another device.
  useEffect(() => {
    if (!item && isFocused) navigation.goBack();
  }, [item, isFocused, navigation]);

  return item ? <ItemEditor item={item} onClose={navigation.goBack} /> : null;
}
