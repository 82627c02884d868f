import { useIsCramped } from '../use-cramped';
import { Box } from './Box';
import { Text } from './Text';

function initials(name) {
  const letters = (name ?? '').split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** Decoration, which gives way to the words where they need its room. */
export function Avatar({ name, large }) {
  if (useIsCramped()) return null;
  const size = large ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <Box aria-hidden className={`items-center justify-center rounded-full bg-accent-soft ${size}`}>
      <Text variant={large ? 'heading' : 'strong'} tone="accent" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </Box>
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
