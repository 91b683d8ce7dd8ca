/** A soft background and the text or icon color that is readable on it. */
export const TONES = {
  primary: { backgroundClass: 'bg-primarySoft', color: 'primary' },
  danger: { backgroundClass: 'bg-dangerSoft', color: 'danger' },
  neutral: { backgroundClass: 'bg-surfaceMuted', color: 'textMuted' },
} as const;

export type Tone = keyof typeof TONES;
