export type Unsubscribe = () => void;

export type Subscribe<Events> = <Name extends keyof Events>(
  name: Name,
  listener: (payload: Events[Name]) => void,
) => Unsubscribe;

export interface EventEmitter<Events> {
  on: Subscribe<Events>;
  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void;
}

/** `Events` maps each event name to its payload type. */
export function createEventEmitter<Events>(): EventEmitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<(payload: Events[Name]) => void> } = {};

  return {
    on(name, listener) {
      const listeners = (listenersByName[name] ??= new Set());
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(name, payload) {
      for (const listener of [...(listenersByName[name] ?? [])]) listener(payload);
    },
  };
}
