import { Text, type TextProps } from 'react-native';
import { TITLE_MAX_FONT_SCALE } from '@/theme/fontScales';
import { mergeClassNames } from '@/utils/mergeClassNames';

/** About two lines of 30 pt text. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface TitleTextProps extends Pick<TextProps, 'className' | 'numberOfLines' | 'selectable'> {
  children: string;
}

/** A screen's heading at 30 pt, or at 20 pt when it is long. */
export function TitleText({ children, className, ...textProps }: TitleTextProps) {
  return (
    <Text
      {...textProps}
      role="heading"
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      className={mergeClassNames(
        'font-semibold tracking-tight text-content',
        children.length > MAX_LARGE_TITLE_LENGTH ? 'text-xl' : 'text-3xl',
        className
      )}
    >
      {children}
    </Text>
  );
}
