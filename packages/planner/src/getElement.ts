/** Reads an index that must exist, such as one taken from a parallel array. */
export function getElement<T>(elements: ArrayLike<T>, index: number): T {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}
