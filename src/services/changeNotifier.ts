export type ChangeTopic = 'forms' | 'layers' | 'surveys' | 'attachments' | 'outbox' | 'preferences';

type ChangeListener = (topics: ChangeTopic[]) => void;

/** Tells the queries over SQLite which kinds of data a service has committed. */
export class ChangeNotifier {
  private readonly listeners = new Set<ChangeListener>();

  notifyListeners(...topics: ChangeTopic[]): void {
    this.listeners.forEach((listener) => listener(topics));
  }

  /** Returns the unsubscriber. */
  addListener(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
