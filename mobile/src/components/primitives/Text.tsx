import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { hasArabicScript } from '@/lib/formatting';

const VARIANT_CLASSES = {
  display: { fontClass: 'font-heading text-display', lineHeightClass: 'leading-display' },
  title: { fontClass: 'font-heading text-title', lineHeightClass: 'leading-title' },
  heading: { fontClass: 'font-heading text-heading', lineHeightClass: 'leading-heading' },
  body: { fontClass: 'font-regular text-body', lineHeightClass: 'leading-body' },
  strong: { fontClass: 'font-bold text-body', lineHeightClass: 'leading-body' },
  secondary: { fontClass: 'font-regular text-secondary', lineHeightClass: 'leading-secondary' },
  secondaryStrong: { fontClass: 'font-bold text-secondary', lineHeightClass: 'leading-secondary' },
  caption: { fontClass: 'font-bold text-label', lineHeightClass: 'leading-label' },
  label: {
    fontClass: 'font-extrabold text-label uppercase tracking-label',
    lineHeightClass: 'leading-label',
  },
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

/** The layouts hold up to this scale; iOS's accessibility sizes exceed 3. */
export const MAX_FONT_SCALE = 2;

/** Serif text is already large; a higher scale would break single words on a 320-point screen. */
const MAX_SERIF_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

/** Urdu's Nastaliq script is about twice as tall as Latin text, so a fixed line height clips it. */
function containsUrdu(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && hasArabicScript(child),
  );
}

export function Text({ variant = 'body', color, className, ...textProps }: TextProps) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text';
  const { fontClass, lineHeightClass } = VARIANT_CLASSES[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={
        SERIF_VARIANTS.includes(variant) ? MAX_SERIF_FONT_SCALE : MAX_FONT_SCALE
      }
      // `text-left` keeps an Urdu name aligned with the English text around it.
      className={clsx(
        'text-left',
        fontClass,
        !containsUrdu(textProps.children) && lineHeightClass,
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
