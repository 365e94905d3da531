import type { Display } from '../../src/platform/display';

export class FakeDisplay implements Display {
  isKeptAwake = false;
  isRotationAllowed = false;

  async setKeptAwake(isKeptAwake: boolean): Promise<void> {
    this.isKeptAwake = isKeptAwake;
  }

  async setRotationAllowed(isAllowed: boolean): Promise<void> {
    this.isRotationAllowed = isAllowed;
  }
}
