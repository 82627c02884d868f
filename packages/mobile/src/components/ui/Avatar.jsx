import { useIsCramped } from '../../theme';
import { Box } from './Box';
import { Circle } from './Circle';
import { Text } from './Text';

function initials(name) {
  const letters = (name ?? '').split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** Decoration, which gives way to the words where they need its room. */
export function Avatar({ name, large }) {
  if (useIsCramped()) return null;
  return (
    <Circle large={large} fill="bg-accent-soft">
      <Text variant={large ? 'heading' : 'strong'} tone="accent" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </Circle>
  );
}

/** Someone, in a table. */
export function PersonCell({ name, detail }) {
  return (
    <Box className="flex-row items-center gap-3">
      <Avatar name={name} />
      <Box className="flex-1">
        <Text variant="row">{name}</Text>
        <Text variant="detail">{detail}</Text>
      </Box>
    </Box>
  );
}
