/**
 * Ranks `keys` by the score at the same index, highest first, and a tie by key.
 * The returned function gives the ranks from `start` to `end` (exclusive), and
 * sorts only those: without a JIT, a comparator costs far more than a typed
 * array's native sort.
 */
export function createRanking(
  keys: readonly string[],
  scores: readonly number[],
): (start: number, end: number) => string[] {
  const sortedScores = new Float64Array(scores).sort().reverse();
  return (start, end) => {
    const maxScore = sortedScores[start];
    const minScore = sortedScores[Math.min(end, scores.length) - 1];
    if (maxScore === undefined || minScore === undefined) {
      return [];
    }
    const candidates: {key: string; score: number}[] = [];
    for (let index = 0; index < scores.length; index++) {
      const score = scores[index] as number;
      if (score >= minScore && score <= maxScore) {
        candidates.push({key: keys[index] as string, score});
      }
    }
    const firstRank = sortedScores.indexOf(maxScore);
    return candidates
      .sort((a, b) => b.score - a.score || (a.key < b.key ? -1 : 1))
      .slice(start - firstRank, end - firstRank)
      .map(({key}) => key);
  };
}
