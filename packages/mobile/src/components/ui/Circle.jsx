import { Box } from './Box';

/** The round ground of an icon or of initials. */
export function Circle({ large, fill, children }) {
  const size = large ? 'h-16 w-16' : 'h-11 w-11';
  return (
    <Box aria-hidden className={`items-center justify-center rounded-full ${size} ${fill}`}>
      {children}
    </Box>
  );
}
