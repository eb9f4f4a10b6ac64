import type { KeepAwake } from '../../src/services/keepAwake';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  activate() {
    this.isActive = true;
  }

  deactivate() {
    this.isActive = false;
  }
}
