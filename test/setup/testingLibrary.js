/* global beforeEach */
const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// The real services update screens between the steps of a test, outside act(), as on a phone.
// Tests wait for those updates with findBy queries.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
