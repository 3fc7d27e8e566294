export const PRODUCT_NAME = 'مظلّة';

export const COLOURS = {
  text: '#3B3B3B',
  secondaryText: '#616161',
  border: '#E8E8E8',
  background: '#F9F9F9',
  surface: '#FFFFFF',
  brand: '#C2185B',
  brandTint: '#FFF0F5',
};
