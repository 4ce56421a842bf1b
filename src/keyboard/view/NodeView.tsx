import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SceneNode } from '../controller/scene/types';
import { ContentView } from './ContentView';
import { getFrameStyle } from './frame-style';

const BOX_SHADOWS: Record<SceneNode['shadow'], string | undefined> = {
  none: undefined,
  key: '0px 1px 0px #00000038',
  popup: '0px 2px 8px #00000052',
};

export function NodeView({ node, ...viewProps }: ViewProps & { node: SceneNode }): ReactElement {
  const { frame, backgroundColor, cornerRadius, shadow, contents } = node;

  return (
    <View
      style={[
        getFrameStyle(frame),
        { backgroundColor, borderRadius: cornerRadius, boxShadow: BOX_SHADOWS[shadow] },
      ]}
      {...viewProps}
    >
      {contents.map((content, index) => (
        <ContentView key={index} content={content} />
      ))}
    </View>
  );
}
