// react-native-maps mock
