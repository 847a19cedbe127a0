export const formBuilderScreens = {};
