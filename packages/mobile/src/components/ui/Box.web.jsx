/** A View costs several times as much to draw, and is a layer of its own to paint. */
export const Box = ({ className = '', ...props }) => (
  <div className={`box ${className}`} {...props} />
);
