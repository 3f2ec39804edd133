export const fakeHaptics = {
  playImpact: () => {},
  playSuccess: () => {},
};
