import type { FakeClock } from "../../dev/fakes/createFakeClock";

export interface Fault {
  readonly type: "death" | "latency" | "write" | "scheduler" | "lostDelivery" | "duplicateDelivery";
  /** The number of calls of its kind that pass first. */
  readonly callIndex: number;
  /** Also affects every later call, until the faults are cleared. */
  readonly isPersistent?: boolean;
  /** The scheduler rejects after it has done what was asked. */
  readonly takesEffect?: boolean;
}

export interface ProcessState {
  isDead: boolean;
}

/** The duration of a call that the "latency" fault affects. */
export const LATENCY_MS = 2000;

export class InjectedError extends Error {}

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

export function createFaultInjector(clock: FakeClock, onFault: (type: Fault["type"]) => void) {
  const armedFaults = new Map<Fault["type"], Fault>();

  /** Counts one call. Returns the fault of `type` if it affects that call. */
  function takeFault(type: Fault["type"]): Fault | null {
    const fault = armedFaults.get(type);
    if (!fault) return null;
    if (fault.callIndex > 0) {
      armedFaults.set(type, { ...fault, callIndex: fault.callIndex - 1 });
      return null;
    }
    if (!fault.isPersistent) armedFaults.delete(type);
    onFault(type);
    return fault;
  }

  /**
   * Injects faults into each method of `service`. No call of a dead process takes effect or settles.
   * `getFailureType` names the failure that a call with this first parameter can have.
   */
  function wrapService<T extends object>(
    service: T,
    processState: ProcessState,
    getFailureType: (firstParameter: unknown) => Fault["type"] | null = () => null,
  ): T {
    const wrapMethod =
      (name: string, method: AsyncMethod): AsyncMethod =>
      async (...parameters) => {
        processState.isDead ||= takeFault("death") !== null;
        if (processState.isDead) return new Promise(() => {});
        if (takeFault("latency")) {
          const limitMs = clock.getNowMs() + LATENCY_MS;
          while (clock.fireNextTimer(limitMs));
        }
        const failureType = getFailureType(parameters[0]);
        const failure = failureType && takeFault(failureType);
        if (!failure) return method(...parameters);
        if (failure.takesEffect) await method(...parameters);
        throw new InjectedError(`${name} failed`);
      };
    const entries = Object.entries(service).map(([name, method]) => [
      name,
      wrapMethod(name, method),
    ]);
    return Object.fromEntries(entries);
  }

  return {
    takeFault,
    wrapService,
    armFault: (fault: Fault) => armedFaults.set(fault.type, fault),
    disarmFault: (type: Fault["type"]) => armedFaults.delete(type),
    clearFaults: () => armedFaults.clear(),
  };
}
