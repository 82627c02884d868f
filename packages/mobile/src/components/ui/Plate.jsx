import { spacePlate } from '@ograda/shared/plates';
import { Box } from './Box';
import { Text } from './Text';

/** A number plate, white in the dark too. In a row that centres its parts, wrap it in a View. */
export function Plate({ number, small }) {
  return (
    <Box
      className={`flex-row self-start overflow-hidden border border-on-paper bg-paper ${small ? 'rounded-md' : 'rounded-lg'}`}
    >
      <Box className={`bg-brand ${small ? 'w-2' : 'w-3'}`} />
      <Text
        variant={small ? 'strong' : 'plate'}
        tone="on-paper"
        numberOfLines={1}
        className={small ? 'px-1.5 py-px tracking-[0.5px]' : 'px-2.5 py-px'}
      >
        {spacePlate(number)}
      </Text>
    </Box>
  );
}
