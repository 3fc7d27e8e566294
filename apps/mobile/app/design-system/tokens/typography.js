export const FONT_FAMILIES = {
  regular: 'Alexandria-Regular',
  medium: 'Alexandria-Medium',
  semiBold: 'Alexandria-SemiBold',
};

const { regular, medium, semiBold } = FONT_FAMILIES;

// Alexandria's tails overshoot its declared descent, so line heights are at least 1.9 × size.
export const TYPOGRAPHY = {
  display: { fontFamily: semiBold, fontSize: 28, lineHeight: 54 },
  title: { fontFamily: semiBold, fontSize: 22, lineHeight: 42 },
  heading: { fontFamily: semiBold, fontSize: 19, lineHeight: 37 },
  section: { fontFamily: semiBold, fontSize: 16, lineHeight: 31 },
  strong: { fontFamily: semiBold, fontSize: 14, lineHeight: 27 },
  value: { fontFamily: medium, fontSize: 14, lineHeight: 27 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 27 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 23 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 23 },
  small: { fontFamily: medium, fontSize: 11, lineHeight: 21 },
};
