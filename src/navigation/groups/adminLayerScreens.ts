export const adminLayerScreens = {};
