import express, { type RequestHandler } from "express";

import type { Service } from "../../server/src/http/startHttpServer";

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const handleCors: RequestHandler = (request, response, next) => {
  const origin = request.get("Origin") ?? "";
  if (LOCAL_ORIGIN.test(origin)) {
    response.set({
      "Access-Control-Allow-Origin": origin,
      "Access-Control-Allow-Headers": "Content-Type",
      "Access-Control-Allow-Methods": "GET, POST, PUT",
    });
  }
  if (request.method === "OPTIONS") response.sendStatus(204);
  else next();
};

/** Adds the CORS headers that the browser preview needs. A phone needs none. */
export function allowLocalOrigins(service: Service): Service {
  return { ...service, handleRequest: express().use(handleCors).use(service.handleRequest) };
}
