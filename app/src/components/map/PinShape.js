import Svg, { Circle, Path } from 'react-native-svg';
import { useMapColors } from './useMapColors';

export const PIN_SIZE = { width: 38, height: 46 };

const DROP = 'M19 44C15 39 3 30 3 18a16 16 0 0 1 32 0c0 12-12 21-16 26Z';
const PAWN_BODY = 'M15 15.5h8v2h-1.8c0 3 1 5 3.3 7V27h-11v-2.5c2.3-2 3.3-4 3.3-7H15Z';
const CROWN = 'M10 13l5 4.5L19 10l4 7.5 5-4.5-2 10H12ZM12 24.5h14V26.5H12Z';

/** A map pin with a pawn in it, or a crown for a tournament. Its tip is at the bottom. */
export default function PinShape({ type }) {
  const colors = useMapColors();
  return (
    <Svg {...PIN_SIZE} aria-hidden>
      <Path
        d={DROP}
        fill={colors.pin}
        stroke={colors.pinEdge}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path d={type === 'tournament' ? CROWN : PAWN_BODY} fill={colors.onPin} />
      {type === 'tournament' ? null : <Circle cx={19} cy={12} r={3.8} fill={colors.onPin} />}
    </Svg>
  );
}
