import { Text, type TextProps } from '../ui/Text';

/** A handle on one line. It has no space at which to wrap, so a long one shrinks to fit. */
export function HandleText({ handle, ...props }: Omit<TextProps, 'children'> & { handle: string }) {
  return (
    <Text numberOfLines={1} adjustsFontSizeToFit {...props}>
      @{handle}
    </Text>
  );
}
