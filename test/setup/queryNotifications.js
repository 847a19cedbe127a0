const { notifyManager } = require('@tanstack/react-query');
const { act } = require('@testing-library/react-native');

// TanStack Query notifies from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));
