import { useColors } from '../../theme';
import { Box } from './Box';
import { Circle } from './Circle';
import { Surface, useTone } from './surface';
import { FILLS } from './tones';

/** A lucide icon. It is decoration: the words beside it, or its button's label, say what it means. */
export function Icon({ icon: Glyph, tone = 'ink', size = 20 }) {
  const color = useColors()[useTone(tone)];
  return (
    <Box aria-hidden>
      <Glyph color={color} size={size} />
    </Box>
  );
}

export function IconCircle({ icon, tone = 'neutral', large }) {
  const [fill, ink] = FILLS[tone];
  return (
    <Circle large={large} fill={fill}>
      <Surface value="card">
        <Icon icon={icon} tone={ink} size={large ? 28 : 20} />
      </Surface>
    </Circle>
  );
}
