/**
 * Ranks the indexes of `scores`, highest score first and lowest index first on a
 * tie. The returned function gives the ranks from `start` to `end` (exclusive),
 * and sorts only those: without a JIT, a comparator costs far more than a typed
 * array's native sort.
 */
export function createRanking(
  scores: readonly number[],
): (start: number, end: number) => number[] {
  const sortedScores = new Float64Array(scores).sort().reverse();
  return (start, end) => {
    const maxScore = sortedScores[start];
    const minScore = sortedScores[Math.min(end, scores.length) - 1];
    if (maxScore === undefined || minScore === undefined) {
      return [];
    }
    const indexes: number[] = [];
    for (let index = 0; index < scores.length; index++) {
      const score = scores[index] as number;
      if (score >= minScore && score <= maxScore) {
        indexes.push(index);
      }
    }
    const firstRank = sortedScores.indexOf(maxScore);
    return indexes
      .sort((a, b) => (scores[b] as number) - (scores[a] as number) || a - b)
      .slice(start - firstRank, end - firstRank);
  };
}
