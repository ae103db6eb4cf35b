import type {ReactElement} from 'react';

import {Text, type TextProps} from '@ui/components';
import {useTheme} from '@ui/theme';

/** Text whose size follows a shape, and so ignores the font size settings. */
export function FixedSizeText({
  size,
  ...textProps
}: TextProps & {size: number}): ReactElement {
  const {fontScale} = useTheme();
  return (
    <Text
      allowFontScaling={false}
      isBold
      size={size / fontScale}
      {...textProps}
    />
  );
}
