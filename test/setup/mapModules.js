/* global jest, beforeEach */

// Replaces only the native views. Like the real map, it reports a region after each camera move.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');

  class MapView extends Component {
    componentDidMount() {
      this.props.onMapReady();
    }

    animateCamera(camera) {
      this.camera = camera;
      this.props.onRegionChangeComplete(this.getRegion());
    }

    getRegion() {
      const { width, height } = require('../pages/mapPage').MAP_SIZE;
      const { center, zoom } = this.camera ?? this.props.initialCamera;
      const longitudeDelta = (360 * width) / (256 * 2 ** zoom);
      const latitudeDelta =
        longitudeDelta * (height / width) * Math.cos((center.latitude * Math.PI) / 180);
      return { ...center, latitudeDelta, longitudeDelta };
    }

    render() {
      return createElement('MapView', { ...this.props, testID: 'native-map' });
    }
  }

  function createView(type) {
    return function NativeView(props) {
      return createElement(type, { ...props, testID: type });
    };
  }

  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Circle: createView('Circle'),
    Marker: createView('Marker'),
    Polygon: createView('Polygon'),
    Polyline: createView('Polyline'),
  };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: {} } };
});

beforeEach(() => {
  require('expo-constants').default.expoConfig.extra = { hasMapsKey: { android: true, ios: true } };
});
