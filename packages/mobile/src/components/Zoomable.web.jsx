import { useEffect, useLayoutEffect, useRef } from 'react';

const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** A browser pinches by itself, and moves an enlarged picture by scrolling. */
export function Zoomable({ zoom, onDoubleTap, onTurn, children }) {
  const frame = useRef(null);
  const size = `${zoom * 100}%`;

  useLayoutEffect(() => {
    frame.current.firstChild.scrollIntoView({ block: 'center', inline: 'center' });
  }, [zoom]);

  useEffect(() => {
    const turnByKey = ({ key }) => zoom === 1 && key in STEPS && onTurn(STEPS[key]);
    document.addEventListener('keydown', turnByKey);
    return () => document.removeEventListener('keydown', turnByKey);
  }, [zoom, onTurn]);

  return (
    <div
      ref={frame}
      tabIndex={zoom > 1 ? 0 : undefined}
      onDoubleClick={onDoubleTap}
      style={{ flex: 1, overflow: 'auto', position: 'relative' }}
    >
      <div style={{ position: 'absolute', display: 'flex', width: size, height: size }}>
        {children}
      </div>
    </div>
  );
}
