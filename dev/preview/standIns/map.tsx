import type { MapAdapter } from '../../../src/platform/map';

export const map: MapAdapter = {};
