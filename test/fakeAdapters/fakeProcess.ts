/** One run of the app. After termination its adapter calls never return, so its code stops. */
export class FakeProcess {
  isTerminated = false;

  bindAdapter<Adapter extends object>(adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get: (target, key) => {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return member;
        }
        return (...parameters: unknown[]): unknown =>
          this.isTerminated
            ? new Promise(() => undefined)
            : Reflect.apply(member, target, parameters);
      },
    });
  }
}
