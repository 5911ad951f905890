/** An expected refusal or failure whose `message` is written for the user and shown as it is. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}
