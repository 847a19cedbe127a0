import type { ServiceContext } from '../serviceContext';

export class ExportService {
  constructor(private readonly context: ServiceContext) {}
}
