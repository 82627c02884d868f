import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';

const GROUND = 176;

function Block({ x, columns, floors, lit, wall, pane, light }) {
  const height = floors * 24 + 24;
  const y = GROUND - height;
  return (
    <G>
      <Rect x={x} y={y} width={columns * 22 + 18} height={height + 20} rx={14} fill={wall} />
      {Array.from({ length: columns * floors }, (_, index) => (
        <Rect
          key={index}
          x={x + 14 + (index % columns) * 22}
          y={y + 16 + Math.floor(index / columns) * 24}
          width={12}
          height={14}
          rx={3.5}
          fill={lit.includes(index) ? light : pane}
        />
      ))}
    </G>
  );
}

/** Two blocks of flats, and a car at the rising gate. */
export function Yard() {
  const colors = useColors();
  const { accent, card, edge, ink, page, sunken } = colors;
  return (
    <View aria-hidden className="aspect-[2/1] w-full">
      <Svg viewBox="0 0 356 178" width="100%" height="100%">
        <Block x={186} columns={3} floors={4} lit={[1, 6]} wall={sunken} pane={page} light={edge} />
        <Block
          x={258}
          columns={3}
          floors={6}
          lit={[2, 3, 10, 14]}
          wall={card}
          pane={sunken}
          light={accent}
        />
        <Circle cx={34} cy={104} r={28} fill={colors['accent-soft']} />
        <Path
          d="M34 176v-72m0 18 11-10"
          stroke={edge}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d="M58 166a6 6 0 0 1-6-6v-9c0-5 3-8 8-9l9-15c2-4 6-6 10-6h27c4 0 8 2 10 5l12 15 11 2c6 1 9 5 9 10v7a6 6 0 0 1-6 6z"
          fill={accent}
        />
        <Path d="M70 141l7-12h13v12zm26 0v-12h12l9 12z" fill={page} />
        {[75, 125].map((x) => (
          <Circle key={x} cx={x} cy={165} r={7.5} fill={page} stroke={ink} strokeWidth={6} />
        ))}
        <Path d="M174 140 122 52" stroke={ink} strokeWidth={9} strokeLinecap="round" />
        <Path d="M174 140 122 52" stroke={page} strokeWidth={5} strokeDasharray={[14, 15]} />
        <Rect x={164} y={130} width={20} height={54} rx={7} fill={ink} />
        <Circle cx={174} cy={141} r={3.5} fill={page} />
        <Path d="M1 177h354" stroke={ink} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
