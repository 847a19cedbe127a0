export const photoScreens = {};
