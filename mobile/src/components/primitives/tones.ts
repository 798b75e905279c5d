import type { TextColor } from './Text';

/** The foreground colour and background class of each tinted element: badge, banner, disc, avatar. */
export const TONES = {
  neutral: { color: 'textMuted', backgroundClass: 'bg-surfaceRaised' },
  accent: { color: 'accent', backgroundClass: 'bg-accentSoft' },
  success: { color: 'success', backgroundClass: 'bg-successSoft' },
  danger: { color: 'danger', backgroundClass: 'bg-dangerSoft' },
  info: { color: 'info', backgroundClass: 'bg-infoSoft' },
} satisfies Record<string, { color: TextColor; backgroundClass: string }>;

export type Tone = keyof typeof TONES;
