/** A device failure, such as a denied permission, whose `message` tells the user what to do. */
export class DeviceError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'DeviceError';
  }
}
