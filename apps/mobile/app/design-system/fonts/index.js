export const FONT_ASSETS = {
  'Alexandria-Regular': require('./Alexandria_400Regular.ttf'),
  'Alexandria-Medium': require('./Alexandria_500Medium.ttf'),
  'Alexandria-SemiBold': require('./Alexandria_600SemiBold.ttf'),
};
