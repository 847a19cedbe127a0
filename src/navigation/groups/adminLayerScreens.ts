import { AdminLayersScreen } from '../../screens/admin/layers/AdminLayersScreen';
import { LayerEditorScreen } from '../../screens/admin/layers/LayerEditorScreen';
import { LayerPreviewScreen } from '../../screens/admin/layers/LayerPreviewScreen';

export const adminLayerScreens = {
  AdminLayers: AdminLayersScreen,
  LayerEditor: LayerEditorScreen,
  LayerPreview: LayerPreviewScreen,
};
