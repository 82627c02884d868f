import { Text as NativeText } from 'react-native';
import { useTone } from './surface';

const VARIANTS = {
  headline:
    'font-bold text-[27px] leading-[33px] tracking-[-1px] phone:text-[32px] phone:leading-[38px]',
  lead: 'font-light text-[27px] leading-[33px] tracking-[-1px] phone:text-[32px] phone:leading-[38px] web:text-balance',
  title: 'font-bold text-[27px] leading-[33px] tracking-[-0.8px]',
  heading: 'font-bold text-[21px] leading-[27px] tracking-[-0.4px] web:text-balance',
  row: 'font-bold text-[17px] leading-[23px] tracking-[-0.2px]',
  body: 'font-medium text-[16px] leading-[23px]',
  button: 'font-bold text-[16px] leading-[21px]',
  detail: 'font-medium text-[14px] leading-[20px]',
  strong: 'font-bold text-[14px] leading-[20px]',
  label: 'font-bold text-[12px] uppercase leading-[16px] tracking-[1.2px]',
  tab: 'font-semibold text-[11px] leading-[15px] tracking-[-0.2px]',
  code: 'font-bold text-[34px] leading-[44px] tracking-[6px]',
  plate: 'font-bold text-[20px] leading-[30px] tracking-[1px]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  waiting: 'text-waiting',
  problem: 'text-problem',
  page: 'text-page',
  'on-accent': 'text-on-accent',
  'on-night': 'text-on-night',
  'on-night-muted': 'text-on-night-muted',
  'on-paper': 'text-on-paper',
};

const USUAL_TONE = { detail: 'muted', label: 'accent' };

// Type that is already large or bold, or has a fixed place, grows less with the device's text size.
const MAX_SCALE = {
  headline: 1.3,
  lead: 1.3,
  title: 1.4,
  heading: 1.5,
  row: 1.7,
  body: 2,
  button: 1.7,
  detail: 2,
  strong: 1.8,
  label: 1.6,
  tab: 1.2,
  code: 1.2,
  plate: 1.5,
};

// Android breaks at a soft hyphen only in a text that it may hyphenate.
const hyphenationOf = (text) =>
  typeof text === 'string' && text.includes('\u00AD') ? 'normal' : undefined;

export function Text({ variant = 'body', tone, className = '', ...props }) {
  const color = TONES[useTone(tone ?? USUAL_TONE[variant] ?? 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      android_hyphenationFrequency={hyphenationOf(props.children)}
      // As on a phone, a word that is too long breaks, and pushes nothing off the screen.
      className={`web:static web:min-w-0 ${VARIANTS[variant]} ${color} ${className}`}
      {...props}
    />
  );
}
