import type { ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';

import { DiagramView } from '@/components/diagram/DiagramView';
import { fontFamilies } from '@/constants/theme';
import type { Box } from '@/domain/picture/picture';
import type { PictureViewProps } from '@/services/capture/capture';

function getBoxStyle({ x, y, width, height }: Box, scale: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
    justifyContent: 'center',
  };
}

export function PictureView({ picture, scale }: PictureViewProps): ReactElement {
  const { width, height, backgroundColour, diagrams, lines } = picture;
  return (
    <View
      style={{ width: width * scale, height: height * scale, backgroundColor: backgroundColour }}
    >
      {diagrams.map((box, index) => (
        <View key={index} style={getBoxStyle(box, scale)}>
          <DiagramView diagram={box.diagram} width="100%" height="100%" />
        </View>
      ))}
      {lines.map((line, index) => (
        <View key={index} style={getBoxStyle(line, scale)}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              color: line.colour,
              fontFamily: fontFamilies[line.weight],
              fontSize: line.fontSize * scale,
              includeFontPadding: false,
              textAlign: line.align,
            }}
          >
            {line.text}
          </Text>
        </View>
      ))}
    </View>
  );
}
