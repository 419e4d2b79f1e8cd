import type { TextColor } from './Text';

/** Background and text colors that carry a meaning. */
export const TONES = {
  neutral: { className: 'bg-muted', color: 'secondary' },
  fair: { className: 'bg-fair-soft', color: 'fair' },
  reminder: { className: 'bg-reminder-soft', color: 'reminder' },
  error: { className: 'bg-error-soft', color: 'error' },
  accent: { className: 'bg-accent-strong', color: 'white' },
  surface: { className: 'bg-surface', color: 'primary' },
  overlay: { className: 'bg-black/60', color: 'white' },
} satisfies Record<string, { className: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
