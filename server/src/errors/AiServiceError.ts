/** A failure of the AI service. Its `message` is logged, so it never quotes a request or reply. */
export class AiServiceError extends Error {
  override name = "AiServiceError";
}
