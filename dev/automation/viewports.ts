export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 393, height: 800 },
  phoneLandscape: { width: 667, height: 375 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
  laptop: { width: 1280, height: 620 },
  desktop: { width: 1680, height: 950 },
};
