/** Up to this many of the highest scores are found faster by one pass than by a sort. */
const MAX_SELECTED_COUNT = 40;

/** Returns the `count` highest scores, highest first. */
function selectTopScores(scores: readonly number[], count: number): number[] {
  const topScores = scores.slice(0, count).sort((a, b) => b - a);
  let minScore = topScores[count - 1] ?? Infinity;
  for (let index = count; index < scores.length; index++) {
    const score = scores[index] as number;
    if (score > minScore) {
      let rank = count - 1;
      for (; rank > 0 && (topScores[rank - 1] as number) < score; rank--) {
        topScores[rank] = topScores[rank - 1] as number;
      }
      topScores[rank] = score;
      minScore = topScores[count - 1] as number;
    }
  }
  return topScores;
}

function listIndexesBetween(
  scores: readonly number[],
  minScore: number,
  maxScore: number,
): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index] as number;
    if (score >= minScore && score <= maxScore) {
      indexes.push(index);
    }
  }
  return indexes;
}

/** Returns the indexes of the `count` highest scores, and of every tie with them. */
export function listTopIndexes(
  scores: readonly number[],
  count: number,
): number[] {
  const minScore = selectTopScores(scores, count).at(-1) ?? Infinity;
  return listIndexesBetween(scores, minScore, Infinity);
}

/**
 * Ranks the indexes of `scores`, highest score first, and a tie by key.
 * The returned function gives the ranks from `start` to `end` (exclusive), and
 * sorts only those: without a JIT, a comparator costs far more than a typed
 * array's native sort.
 */
export function createRanking(
  scores: readonly number[],
  getKey: (index: number) => string,
): (start: number, end: number) => number[] {
  let allSortedScores: Float64Array | undefined;
  return (start, end) => {
    const sortedScores =
      end <= MAX_SELECTED_COUNT
        ? selectTopScores(scores, end)
        : (allSortedScores ??= new Float64Array(scores).sort().reverse());
    const maxScore = sortedScores[start];
    const minScore = sortedScores[Math.min(end, scores.length) - 1];
    if (maxScore === undefined || minScore === undefined) {
      return [];
    }
    const firstRank = sortedScores.indexOf(maxScore);
    return listIndexesBetween(scores, minScore, maxScore)
      .sort(
        (a, b) =>
          (scores[b] as number) - (scores[a] as number) ||
          (getKey(a) < getKey(b) ? -1 : 1),
      )
      .slice(start - firstRank, end - firstRank);
  };
}
