import type {ReactElement} from 'react';

import {useTheme} from '@ui/theme';

import {Text, type TextProps} from './Text';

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
