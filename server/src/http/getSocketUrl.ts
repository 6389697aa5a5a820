import { CALL_SOCKET_PATH } from "@wakeline/common/protocol/callSession";
import type { Request } from "express";

/** Returns the socket's URL on the origin at which the client reached the server. */
export function getSocketUrl(request: Request): string {
  return `${request.secure ? "wss" : "ws"}://${request.host}${CALL_SOCKET_PATH}`;
}
