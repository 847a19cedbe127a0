import type {
  Form,
  HistoryEntry,
  Invite,
  Layer,
  Project,
  Role,
  Survey,
  User,
} from '../../src/api/types';

export interface StoredUser extends Pick<User, 'id' | 'name' | 'email' | 'createdAt'> {
  password: string;
  /** By project id. A removed member's role is null. */
  roles: Map<string, Role | null>;
}

export interface StoredSurvey extends Pick<Survey, 'id' | 'projectId' | 'formId'> {
  author: StoredUser;
  /** Oldest first. The last one is `current`. */
  submissions: HistoryEntry[];
  current: HistoryEntry;
  changeNumber: number;
}

/** The fake server's database. */
export class ServerState {
  readonly users: StoredUser[] = [];
  readonly usersByToken = new Map<string, StoredUser>();
  readonly projects = new Map<string, Omit<Project, 'role'>>();
  readonly invites = new Map<string, Omit<Invite, 'state'>>();
  /** By form id, oldest first. */
  readonly formVersions = new Map<string, Form[]>();
  readonly surveys = new Map<string, StoredSurvey>();
  readonly attachmentFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  /** By attachment id, the survey id and hash that it was first submitted with. */
  readonly attachmentBindings = new Map<string, string>();
  readonly layers = new Map<string, { layer: Layer; geojson: string }>();

  private lastChangeNumber = 0;

  /** Stores `form` as the next version of the form with its id. */
  addFormVersion(form: Omit<Form, 'version'>): Form {
    const versions = this.formVersions.get(form.id) ?? [];
    const savedForm = { ...form, version: versions.length + 1 };
    this.formVersions.set(form.id, [...versions, savedForm]);
    return savedForm;
  }

  listCurrentForms(projectId: string): Form[] {
    return [...this.formVersions.values()]
      .flatMap((versions) => versions.slice(-1))
      .filter((form) => form.projectId === projectId);
  }

  recordChange(survey: StoredSurvey): void {
    this.lastChangeNumber += 1;
    survey.changeNumber = this.lastChangeNumber;
    this.surveys.set(survey.id, survey);
  }

  describeSubmission(submission: HistoryEntry): HistoryEntry {
    const attachments = submission.attachments.map((attachment) => ({
      ...attachment,
      remoteUrl: this.attachmentFiles.has(attachment.id) ? `/attachments/${attachment.id}` : null,
    }));
    return { ...submission, attachments };
  }

  describeSurvey({ id, projectId, formId, author, current }: StoredSurvey): Survey {
    const { attachments } = this.describeSubmission(current);
    const missingAttachmentIds = attachments
      .filter((attachment) => attachment.remoteUrl === null)
      .map((attachment) => attachment.id);
    const deliveryStatus = missingAttachmentIds.length > 0 ? 'submitted' : 'synced';
    return {
      ...current,
      id,
      projectId,
      formId,
      authorId: author.id,
      authorName: author.name,
      attachments,
      missingAttachmentIds,
      status: current.rejection ? 'rejected' : deliveryStatus,
    };
  }
}
