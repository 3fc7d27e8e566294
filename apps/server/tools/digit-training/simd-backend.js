import loadWabt from 'wabt';

const MEMORY_PAGE_COUNT = 1024; // 64 MiB
const BYTES_PER_FLOAT = 4;
// A tile of 4 rows by 8 columns fills 8 of the 16 SIMD registers with sums.
const TILE_ROW_COUNT = 4;

function repeatText(count, createText) {
  return Array.from({ length: count }, (_, index) => createText(index)).join('\n');
}

/** Returns WebAssembly text that consumes rows in tiles of `tileRowCount` while enough remain. */
function createTileLoop(tileRowCount) {
  const get = (name) => `(local.get $${name})`;
  const multiply = (name, factor) => `(i32.mul ${get(name)} (i32.const ${factor}))`;
  const increment = (name, amount) => `(local.set $${name} (i32.add ${get(name)} ${amount}))`;
  const repeatForSums = (createText) =>
    repeatText(tileRowCount, (row) => repeatText(2, (half) => createText(row, half)));
  const getOutputAddress = (row, half) =>
    `offset=${16 * half} (i32.add (i32.add ${get('output')} ${get('column')}) ${multiply('outputStride', row)})`;

  const loadSums = repeatForSums(
    (row, half) => `(local.set $sum${row}${half} (v128.load ${getOutputAddress(row, half)}))`,
  );
  const storeSums = repeatForSums(
    (row, half) => `(v128.store ${getOutputAddress(row, half)} (local.get $sum${row}${half}))`,
  );
  const addTerm = (
    row,
    half,
  ) => `(local.set $sum${row}${half} (f32x4.add (local.get $sum${row}${half})
    (f32x4.mul (local.get $leftValue) (local.get $rightValue${half}))))`;
  const addTerms = repeatText(
    tileRowCount,
    (row) => `
    (local.set $leftValue (v128.load32_splat (i32.add ${get('leftCursor')} ${multiply('leftStride', row)})))
    ${addTerm(row, 0)} ${addTerm(row, 1)}`,
  );

  return `(block $done (loop $rows
    (br_if $done (i32.lt_s (local.get $rowCount) (i32.const ${tileRowCount})))
    (local.set $column (i32.const 0))
    (loop $columns
      ${loadSums}
      (local.set $leftCursor (local.get $left))
      (local.set $rightCursor (i32.add (local.get $right) (local.get $column)))
      (local.set $remaining (local.get $innerCount))
      (loop $terms
        (local.set $rightValue0 (v128.load (local.get $rightCursor)))
        (local.set $rightValue1 (v128.load offset=16 (local.get $rightCursor)))
        ${addTerms}
        ${increment('leftCursor', get('leftInnerStride'))}
        ${increment('rightCursor', get('rightStride'))}
        ${increment('remaining', '(i32.const -1)')}
        (br_if $terms (local.get $remaining)))
      ${storeSums}
      ${increment('column', '(i32.const 32)')}
      (br_if $columns (i32.lt_s (local.get $column) (local.get $rowByteLength))))
    ${increment('left', multiply('leftStride', tileRowCount))}
    ${increment('output', multiply('outputStride', tileRowCount))}
    ${increment('rowCount', `(i32.const -${tileRowCount})`)}
    (br $rows)))`;
}

// Addresses, strides and $column are in bytes.
const MODULE_TEXT = `(module
  (memory (export "memory") ${MEMORY_PAGE_COUNT})
  (func (export "accumulateProduct")
    (param $output i32) (param $outputStride i32)
    (param $left i32) (param $leftStride i32) (param $leftInnerStride i32)
    (param $right i32) (param $rightStride i32)
    (param $rowCount i32) (param $innerCount i32) (param $rowByteLength i32)
    (local $column i32) (local $remaining i32) (local $leftCursor i32) (local $rightCursor i32)
    (local $leftValue v128) (local $rightValue0 v128) (local $rightValue1 v128)
    ${repeatText(TILE_ROW_COUNT, (row) => `(local $sum${row}0 v128) (local $sum${row}1 v128)`)}
    ${createTileLoop(TILE_ROW_COUNT)}
    ${createTileLoop(1)}))`;

/**
 * A network backend whose matrix product runs in WebAssembly SIMD. Its operands must come from
 * `allocateArray` or `copyArray`, and `columnCount` must be a multiple of 8.
 */
export async function createSimdBackend() {
  const wabt = await loadWabt();
  const { buffer } = wabt.parseWat('matrix-product.wat', MODULE_TEXT).toBinary({});
  const { exports: kernel } = (await WebAssembly.instantiate(buffer)).instance;
  let allocatedByteCount = 0;

  function allocateArray(length) {
    const array = new Float32Array(kernel.memory.buffer, allocatedByteCount, length);
    allocatedByteCount += array.byteLength;
    return array.fill(0);
  }

  function copyArray(values) {
    const array = allocateArray(values.length);
    array.set(values);
    return array;
  }

  /** Runs `callback`, then frees every array that it allocated. */
  function runInScope(callback) {
    const initialByteCount = allocatedByteCount;
    const result = callback();
    allocatedByteCount = initialByteCount;
    return result;
  }

  function accumulateProduct(product) {
    const {
      output,
      left,
      right,
      columnCount,
      leftInnerStride = 1,
      rightStride = columnCount,
    } = product;
    kernel.accumulateProduct(
      output.byteOffset,
      product.outputStride * BYTES_PER_FLOAT,
      left.byteOffset,
      product.leftStride * BYTES_PER_FLOAT,
      leftInnerStride * BYTES_PER_FLOAT,
      right.byteOffset,
      rightStride * BYTES_PER_FLOAT,
      product.rowCount,
      product.innerCount,
      columnCount * BYTES_PER_FLOAT,
    );
  }

  return { allocateArray, copyArray, runInScope, accumulateProduct };
}
