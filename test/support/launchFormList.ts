import { buildFeature, buildSquare } from '../factories/layers';
import { storeLayer } from '../fakeServer/layerRoutes';
import { openFormList } from '../pages/formBuilderPage';
import { launchApp } from './launchApp';
import { createTestContext } from './testContext';

export async function launchFormList() {
  const context = await createTestContext({ role: 'admin' });
  await launchApp(context.phone);
  await openFormList();
  return context;
}

export async function launchWithLayer() {
  const context = await createTestContext({ role: 'admin' });
  const square = buildFeature(buildSquare({ lat: -35.5, lon: 150.5 }, 0.5));
  const layer = storeLayer(context.fakeServer.state, { projectId: context.projectId }, [square]);
  await launchApp(context.phone);
  await openFormList();
  return { ...context, layer };
}
