/** A call's answer, with the `ms` that it took. Where none came, its `status` is 0. */
export async function timed(call) {
  const start = performance.now();
  const answer = await call().catch(() => ({ status: 0 }));
  return { ...answer, ms: Math.round(performance.now() - start) };
}

/** The smallest of `values` that `share` of them do not exceed. */
export const percentile = (values, share) =>
  values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1];

const timesOf = (answers) => answers.map(({ ms }) => ms);
export const medianMs = (answers) => percentile(timesOf(answers), 0.5);
export const slowestMs = (answers) => percentile(timesOf(answers), 1);
