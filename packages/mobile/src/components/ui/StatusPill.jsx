import { Box } from './Box';
import { Icon } from './Icon';
import { Surface } from './surface';
import { Text } from './Text';
import { FILLS, TONE_ICONS } from './tones';

/** `tone`: good, waiting, problem, accent or neutral. */
export function StatusPill({ tone = 'neutral', icon = TONE_ICONS[tone], label }) {
  const [fill, ink] = FILLS[tone];
  return (
    <Box
      className={`max-w-full flex-row items-center gap-1.5 self-start rounded-field px-2.5 py-1 ${fill}`}
    >
      <Surface value="card">
        {icon && <Icon icon={icon} tone={ink} size={15} />}
        <Text variant="strong" tone={ink} className="shrink">
          {label}
        </Text>
      </Surface>
    </Box>
  );
}

export const PillLine = ({ children }) => (
  <Box className="shrink flex-row flex-wrap gap-1.5">{children}</Box>
);
