import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Box } from './Box';
import { Surface } from './surface';
import { Touchable } from './Touchable';

/** `dark` is for the one thing that matters most on a screen. `flush` leaves the padding to rows. */
export function Card({ dark, flush, className = '', children, ...props }) {
  const Box = props.href || props.onPress ? Touchable : View;
  return (
    <Box
      className={`rounded-card ${dark ? 'bg-night' : 'bg-card'} ${flush ? '' : 'p-4'} ${className}`}
      {...props}
    >
      <Surface value={dark ? 'night' : 'card'}>{children}</Surface>
    </Box>
  );
}

export const Hairline = () => <Box className="mx-4 h-px bg-sunken" />;

/** Rows in one card, parted by hairlines. */
export function RowGroup({ children, ...props }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <Card flush {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
