import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colours } from '@/constants/theme';
import { buildQrCodePath } from '@/domain/sharing/qrCode';

const SIZE = 132;

/** A scanner needs a quiet zone: put it on white, with 16 pt clear at its sides. */
export function QrCode({ url }: { url: string }): ReactElement {
  const { moduleCount, pathData } = useMemo(() => buildQrCodePath(url), [url]);
  return (
    <View accessible role="img" aria-label="QR code of the link">
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={pathData} fill={colours.foreground} />
      </Svg>
    </View>
  );
}
