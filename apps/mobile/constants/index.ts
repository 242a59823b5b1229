export {
  applyOpacity,
  colorsByScheme,
  type Colors,
  type ColorScheme,
  type TextColor,
  type Tone,
} from './colors';
export { radii, sizes, spacing } from './layout';
export { motion } from './motion';
export { getMaxFontScale, typography, type TextVariant } from './typography';
