/** Returns the known spelling of `category`, so that "rent" and "Rent" are one line in reports. */
export function matchCategory(
  category: string,
  knownCategories: readonly string[],
): string {
  return (
    knownCategories.find(
      known => known.toLowerCase() === category.toLowerCase(),
    ) ?? category
  );
}
