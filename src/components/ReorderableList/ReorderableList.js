import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList, { ScaleDecorator } from 'react-native-draggable-flatlist';
import { useLocalization } from '../../context/PreferencesContext';
import { useDevice } from '../../context/ServicesContext';
import { spacing } from '../../theme';

const getKey = (element) => element.uuid;

const moveElement = (elements, fromIndex, toIndex) => {
  const reordered = elements.filter((element, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, elements[fromIndex]);
  return reordered;
};

/**
 * A drag-and-drop list of `data`, whose elements have a `uuid`. `renderRow(element, { startDrag, moveActionProps })`
 * spreads `moveActionProps` on its main control, which gives screen readers Move up and Move down.
 */
const ReorderableList = ({ data, renderRow, onReorder, header, footer }) => {
  const { haptics, dragListProps } = useDevice();
  const { t } = useLocalization();

  const buildMoveActionProps = (index) => {
    const actions = [
      { name: 'moveUp', label: t('common.moveUp'), toIndex: index - 1 },
      { name: 'moveDown', label: t('common.moveDown'), toIndex: index + 1 },
    ].filter(({ toIndex }) => toIndex >= 0 && toIndex < data.length);
    return {
      accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
      onAccessibilityAction: ({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (!action) return;
        onReorder(moveElement(data, index, action.toIndex));
        AccessibilityInfo.announceForAccessibility(
          t('common.position', { position: action.toIndex + 1, total: data.length }),
        );
      },
    };
  };

  const renderItem = ({ item, drag }) => {
    const startDrag = () => {
      haptics.playImpact();
      drag();
    };
    return (
      <ScaleDecorator activeScale={1.03}>
        {renderRow(item, { startDrag, moveActionProps: buildMoveActionProps(data.indexOf(item)) })}
      </ScaleDecorator>
    );
  };

  return (
    <DraggableFlatList
      data={data}
      keyExtractor={getKey}
      renderItem={renderItem}
      onDragEnd={({ data: reordered, from, to }) => from !== to && onReorder(reordered)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // Leaves horizontal swipes to iOS's back gesture.
      activationDistance={spacing.compact}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...dragListProps}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: spacing.regular },
});

export default ReorderableList;
