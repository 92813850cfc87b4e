import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ItemCard from '../../components/ItemCard/ItemCard';
import { useDevice } from '../../context/ServicesContext';
import { useListItem } from '../../hooks/useItems';
import { useSelectionStore } from '../../store/selectionStore';

/** Cells are recycled, so one holds no state of its own. */
const ItemCell = ({ collection, itemIds, index, layout, onOpen }) => {
  const { haptics } = useDevice();
  const itemId = itemIds[index];
  const item = useListItem(collection, itemIds, index);
  const isSelected = useSelectionStore((state) => state.selectedIds?.has(itemId));
  const toggleItem = useSelectionStore((state) => state.toggleItem);

  const handleLongPress = () => {
    haptics.playImpact();
    toggleItem(itemId);
  };

  const pressProps =
    isSelected === undefined
      ? { onPress: () => onOpen(itemId) }
      : { role: 'checkbox', 'aria-checked': isSelected, onPress: () => toggleItem(itemId) };
  return (
    <View style={styles.cell}>
      <ItemCard
        collection={collection}
        item={item}
        variant={layout}
        isSelected={isSelected}
        onLongPress={handleLongPress}
        {...pressProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { padding: 5 },
});

export default memo(ItemCell);
