export type Unsubscribe = () => void;

/** A value that services and screens can both watch. `get` keeps its identity between changes. */
export interface Observable<T> {
  get: () => T;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Emitter<T> {
  emit: (message: T) => void;
  subscribe: (listener: (message: T) => void) => Unsubscribe;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(message: T) => void>();
  return {
    emit: (message) => [...listeners].forEach((listener) => listener(message)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<T>(initial: T): Observable<T> & { set: (next: T) => void } {
  const changes = createEmitter();
  let value = initial;
  return {
    get: () => value,
    subscribe: changes.subscribe,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      changes.emit();
    },
  };
}
