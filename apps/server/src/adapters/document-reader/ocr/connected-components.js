/** Returns the 4-connected groups of non-zero pixels in `mask`, each as a list of pixel indexes. */
export function findComponents(mask, width) {
  const isPending = mask.slice();
  const components = [];
  for (let seed = isPending.indexOf(1); seed >= 0; seed = isPending.indexOf(1, seed)) {
    const indexes = [];
    const visitPixel = (index) => {
      if (!isPending[index]) return;
      isPending[index] = 0;
      indexes.push(index);
    };
    visitPixel(seed);
    for (const index of indexes) {
      visitPixel(index - width);
      visitPixel(index + width);
      if (index % width > 0) visitPixel(index - 1);
      if (index % width < width - 1) visitPixel(index + 1);
    }
    components.push(indexes);
  }
  return components;
}

export function getPixelCentre(index, width) {
  return { x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 };
}
