import type { FakeServer } from '../fakeServer/fakeServer';

export const SURVEY_PUT = /^PUT \/surveys\//;
export const ATTACHMENT_UPLOAD = /^POST \/surveys\/.*\/attachments$/;
export const SURVEY_PULL = /^GET \/surveys$/;

/** What happens to one request. `processRequest` runs the server's route. */
export type Fault = (processRequest: () => Promise<Response>) => Promise<Response>;

export const dropRequest: Fault = async () => {
  throw new Error('connection reset before the request arrived');
};

export const dropResponse: Fault = async (processRequest) => {
  await processRequest();
  throw new Error('connection reset after the server committed');
};

export const answerAsCaptivePortal: Fault = async () =>
  new Response('<!DOCTYPE html><title>Log in to Wi-Fi</title>');

export function answerWithError(status: number, code: string): Fault {
  return async () => Response.json({ code, detail: `injected status=${status}` }, { status });
}

/** Keeps the next request for `route` from the server until `releaseRequest` is called. */
export function holdNextRequest(fakeServer: FakeServer, route: RegExp) {
  let releaseRequest: (fault?: Fault) => void;
  const release = new Promise<Fault | undefined>((resolve) => (releaseRequest = resolve));
  const arrival = new Promise<Request>((resolve) => {
    fakeServer.interceptNextRequest(route, async (processRequest, request) => {
      resolve(request);
      const fault = await release;
      return fault ? fault(processRequest) : processRequest();
    });
  });
  return { arrival, releaseRequest };
}

export function countRequests(fakeServer: FakeServer, route: RegExp): number {
  return fakeServer.requestLog.filter((entry) => route.test(entry)).length;
}
