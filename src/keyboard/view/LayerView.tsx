import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { KeyboardController } from '../controller';
import type { SceneLayer, SceneNode } from '../controller/scene/types';
import { NodeView } from './NodeView';

const BUTTON_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'More options' }];

type LayerNodeProps = { node: SceneNode; controller: KeyboardController };
type LayerViewProps = { layer: SceneLayer; controller: KeyboardController; isAccessible: boolean };

const LayerNode = memo(function LayerNode({ node, controller }: LayerNodeProps): ReactElement {
  const { id, accessibility } = node;
  if (!accessibility) return <NodeView aria-hidden testID={id} node={node} />;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'longpress') controller.longPressNode(id);
    else controller.activateNode(id);
  }

  return (
    <NodeView
      accessible
      testID={id}
      node={node}
      role={accessibility.role === 'button' ? 'button' : 'note'}
      aria-label={accessibility.label}
      aria-selected={accessibility.isSelected}
      accessibilityActions={accessibility.role === 'button' ? BUTTON_ACTIONS : undefined}
      onAccessibilityAction={handleAccessibilityAction}
    />
  );
});

export const LayerView = memo(function LayerView({
  layer,
  controller,
  isAccessible,
}: LayerViewProps): ReactElement {
  return (
    <View aria-hidden={!isAccessible} style={[StyleSheet.absoluteFill, styles.layer]}>
      {layer.map((node) => (
        <LayerNode key={node.id} node={node} controller={controller} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
