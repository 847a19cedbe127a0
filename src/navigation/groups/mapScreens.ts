import { LayerDownloadsScreen } from '../../screens/layers/LayerDownloadsScreen';

export const mapScreens = { LayerDownloads: LayerDownloadsScreen };
