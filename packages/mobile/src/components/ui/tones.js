import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each tone's fill, and the tone of what is drawn on it. */
export const FILLS = {
  neutral: ['bg-sunken', 'ink'],
  accent: ['bg-accent-soft', 'accent'],
  good: ['bg-good-soft', 'good'],
  waiting: ['bg-waiting-soft', 'waiting'],
  problem: ['bg-problem-soft', 'problem'],
  brand: ['bg-brand', 'on-night'],
};

export const TONE_ICONS = { good: Check, waiting: Clock, problem: TriangleAlert, accent: Info };
