export const MOTION = { pressedOpacity: 0.85, transitionMs: 300 };
