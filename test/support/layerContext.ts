import { buildFeature, buildSquare } from '../factories/layers';
import { storeLayer } from '../fakeServer/layerRoutes';
import { createTestContext } from './testContext';

// Its nearest corner is 0.11 km north of SITE_LOCATION.
export const PARCEL_CENTER = { lat: -35.7105, lon: 150.1778 };
export const PARCEL = buildFeature(buildSquare(PARCEL_CENTER, 0.0005), {
  address: '16 Ridge Road',
  zone: 'Rural',
});

export async function createLayerContext({ features = [PARCEL], role = 'surveyor' } = {}) {
  const context = await createTestContext({ role });
  const { fakeServer, projectId, form } = context;
  const settings = { projectId, name: 'Parcels', labelProperty: 'address', formIds: [form.id] };
  const layer = storeLayer(fakeServer.state, settings, features);
  await context.services.syncService.runSync();
  return { ...context, layer };
}
