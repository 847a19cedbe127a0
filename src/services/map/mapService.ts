import type { ServiceContext } from '../serviceContext';

export class MapService {
  constructor(private readonly context: ServiceContext) {}
}
