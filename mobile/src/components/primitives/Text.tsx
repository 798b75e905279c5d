import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-heading text-display',
  title: 'font-heading text-title',
  heading: 'font-heading text-heading',
  body: 'font-regular text-body',
  strong: 'font-bold text-body',
  secondary: 'font-regular text-secondary',
  secondaryStrong: 'font-bold text-secondary',
  caption: 'font-bold text-label',
  label: 'font-extrabold text-label uppercase tracking-label',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  accent: 'text-accent',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  danger: 'text-danger',
  info: 'text-info',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'caption', 'label'];
const SERIF_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

/** Serif text is already large; a higher scale would break single words on a 320-point screen. */
const MAX_SERIF_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({ variant = 'body', color, className, ...textProps }: TextProps) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text';

  return (
    <NativeText
      maxFontSizeMultiplier={SERIF_VARIANTS.includes(variant) ? MAX_SERIF_FONT_SCALE : undefined}
      // `text-left` keeps an Urdu name aligned with the English text around it.
      className={clsx(
        'text-left',
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color ?? defaultColor],
        className,
      )}
      {...textProps}
    />
  );
}

interface TextSpanProps extends Pick<NativeTextProps, 'children'> {
  color?: TextColor;
  bold?: boolean;
}

/** A run inside a `Text` that changes its colour or weight and inherits its size. */
export function TextSpan({ color, bold = false, children }: TextSpanProps) {
  return (
    <NativeText className={clsx(color && COLOR_CLASSES[color], bold && 'font-bold')}>
      {children}
    </NativeText>
  );
}
