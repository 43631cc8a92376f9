/** A response whose body stalls until the test writes to `body`. It ignores the request's abort. */
export function createOpenResponse(init?: ResponseInit) {
  let body!: ReadableStreamDefaultController<Uint8Array>;
  const stream = new ReadableStream<Uint8Array>({
    start(controller) {
      body = controller;
    },
  });
  return { response: new Response(stream, init), body };
}
