export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (data: string | ArrayBuffer) => void;
  /** Called once, also when the connection fails. */
  onClose: (code: number) => void;
}

export interface Socket {
  send(data: string | ArrayBufferView): void;
  close(): void;
}

/** The address of the Wakeline server, and the transports that reach it. */
export interface Backend {
  /** Null in a build that has no server. Every call is then recorded. */
  url: string | null;
  fetch(url: string, init: RequestInit): Promise<Pick<Response, "status" | "json">>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
