export const mapScreens = {};
