export const SPACING = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADII = { thumbnail: 8, field: 12, card: 16, sheet: 24, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  field: 48,
  button: 52,
  listRow: 56,
  regularPhoneMinWidth: 360,
  contentMaxWidth: 560,
  deskMinWidth: 1100,
};

export const SHADOWS = { floating: { boxShadow: '0 4px 20px rgba(66, 66, 66, 0.08)' } };
