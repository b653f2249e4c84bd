declare function print(text: string): void;

/** Runs on Hermes. Prints one line of JSON with each probe's result by name. */
export async function runProbes(
  probeLoaders: Record<string, () => {runProbe(): unknown}>,
) {
  const results: Record<string, unknown> = {};
  for (const [name, loadProbe] of Object.entries(probeLoaders)) {
    try {
      results[name] = await loadProbe().runProbe();
    } catch (error) {
      results[name] = {thrown: (error as Error).stack};
    }
  }
  print(JSON.stringify(results));
}
