import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { DiagramView } from '@/components/diagram/DiagramView';

function buildLineView(dashArray?: number[]) {
  const shapes = [{ kind: 'path', pathData: 'M0 0L9 9', stroke: '#000000', dashArray }];
  return <DiagramView diagram={{ width: 9, height: 9, shapes }} width={9} height={9} />;
}

it('mounts a new path when a dashed line becomes solid, because iOS keeps the dashes', () => {
  render(buildLineView([2, 2]));
  const dashedPath = screen.UNSAFE_getByType(Path).instance;

  screen.rerender(buildLineView());

  expect(screen.UNSAFE_getByType(Path).instance).not.toBe(dashedPath);
});
