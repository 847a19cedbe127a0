import type { ApiClient } from '../api/client';
import type { User } from '../api/types';
import { logError } from '../core/errors';
import { createSurveyFilterStore } from '../stores/surveyFilterStore';
import { AttachmentServices } from './attachments/attachmentServices';
import type { ChangeNotifier } from './changeNotifier';
import { ExportService } from './exports/exportService';
import { FormService } from './forms/formService';
import { LayerService } from './layers/layerService';
import { MapService } from './map/mapService';
import { ProjectService } from './projectService';
import type { ServiceContext } from './serviceContext';
import { SurveyService } from './surveys/surveyService';
import { SyncScheduler } from './sync/syncScheduler';
import { SyncService } from './sync/syncService';

/** The services of one user, over that user's own database and files. */
export class UserServices {
  readonly user: User;
  readonly api: ApiClient;
  readonly changes: ChangeNotifier;
  readonly surveyFilterStore = createSurveyFilterStore();
  readonly projectService: ProjectService;
  readonly formService: FormService;
  readonly layerService: LayerService;
  readonly mapService: MapService;
  readonly attachmentServices: AttachmentServices;
  readonly exportService: ExportService;
  readonly syncService: SyncService;
  readonly syncScheduler: SyncScheduler;
  readonly surveyService: SurveyService;

  constructor(context: ServiceContext) {
    const requestSync = (): void => this.syncScheduler.requestSync();
    this.user = context.user;
    this.api = context.api;
    this.changes = context.changes;
    this.projectService = new ProjectService(context, requestSync);
    this.formService = new FormService(context);
    this.layerService = new LayerService(context);
    this.mapService = new MapService(context);
    this.attachmentServices = new AttachmentServices(context);
    this.exportService = new ExportService(context);
    this.syncService = new SyncService(context, this);
    this.syncScheduler = new SyncScheduler(context, this.syncService);
    this.surveyService = new SurveyService(context, this.attachmentServices, requestSync);
  }

  /** Runs once for each user in a process, before any of that user's screens mount. */
  async restoreState(): Promise<void> {
    await this.projectService.loadProjects();
    // A failed recovery, as on a full disk, must not keep the user from their surveys.
    await this.attachmentServices.recoverAfterRestart().catch(logError);
    await this.layerService.recoverAfterRestart().catch(logError);
    await this.exportService.deleteDownloadedFiles().catch(logError);
  }
}
