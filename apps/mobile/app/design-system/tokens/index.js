export { COLORS, DOCUMENT_COLORS, GRADIENTS, TONES, VEHICLE_PAINTS } from './colors';
export { MOTION } from './motion';
export { RADII, SHADOWS, SIZES, SPACING } from './shape';
export { FONT_FAMILIES, TYPOGRAPHY } from './typography';
