import { useTheme } from '../../theme';
import { MAP_COLORS } from '../../theme/mapColors';

export const useMapColors = () => MAP_COLORS[useTheme().dark ? 'dark' : 'light'];
