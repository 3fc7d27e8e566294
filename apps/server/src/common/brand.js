export const PRODUCT_NAME = 'مظلّة';

export const COLOURS = {
  ink: '#3B3B3B',
  muted: '#616161',
  line: '#E8E8E8',
  canvas: '#F9F9F9',
  paper: '#FFFFFF',
  brand: '#C2185B',
  brandTint: '#FFF0F5',
};
