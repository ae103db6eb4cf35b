import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {useTextScale} from '../useTheme';

it.each([
  [1.2, 1.2],
  [3.1, 1.5],
])('converts a system font scale of %d to %d', (fontScale, expectedScale) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

  expect(renderHook(useTextScale).result.current).toBe(expectedScale);
});
