/** Returns the previous result while every argument is identical to the previous call's. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | null = null;
  return (...args) => {
    if (!lastCall || lastCall.args.some((argument, index) => argument !== args[index])) {
      lastCall = { args, result: computeResult(...args) };
    }
    return lastCall.result;
  };
}

/** Keeps the result for each immutable `argument` until that argument is garbage-collected. */
export function memoizeByIdentity<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const resultsByArgument = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = resultsByArgument.get(argument);
    if (result === undefined) resultsByArgument.set(argument, (result = computeResult(argument)));
    return result;
  };
}
