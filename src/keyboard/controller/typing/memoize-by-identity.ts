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
