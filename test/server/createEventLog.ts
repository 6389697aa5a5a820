import { EventEmitter, once } from "node:events";

export interface EventLog<Event extends { type: string }> {
  events: Event[];
  addEvent(event: Event): void;
  /** Returns the first event of `type` after the one last waited for. Rejects after a `close`. */
  waitForEvent<Type extends Event["type"]>(type: Type): Promise<Event & { type: Type }>;
  listEvents<Type extends Event["type"]>(type: Type): (Event & { type: Type })[];
}

export function createEventLog<Event extends { type: string }>(): EventLog<Event> {
  const emitter = new EventEmitter();
  const events: Event[] = [];
  let nextIndex = 0;

  function hasType<Type extends string>(event: Event, type: Type): event is Event & { type: Type } {
    return event.type === type;
  }

  return {
    events,
    addEvent(event) {
      events.push(event);
      emitter.emit("event");
    },
    async waitForEvent(type) {
      for (;;) {
        if (nextIndex === events.length) await once(emitter, "event");
        const event = events[nextIndex++];
        if (event && hasType(event, type)) return event;
        if (event?.type === "close") {
          throw new Error(`Expected a ${type} event, received ${JSON.stringify(event)}`);
        }
      }
    },
    listEvents: (type) => events.filter((event) => hasType(event, type)),
  };
}
